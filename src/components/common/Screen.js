import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import AppText from './AppText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';
import Row from './Row';

const MAX_HEADER_TEXT_SCALE = 1.15;

const Screen = ({ title, subtitle, onBack, actions, footer, children }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <HeaderBar>
        <MaxTextScaleContext value={MAX_HEADER_TEXT_SCALE}>
          <Row gap={0} style={[styles.header, onBack && styles.headerWithBack]}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label="Back"
                color="onHeader"
                onPress={onBack}
              />
            )}
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="headline"
                color="onHeader"
                numberOfLines={1}
              >
                {title}
              </AppText>
              <AppText variant="secondary" color="headerSubtitle">
                {subtitle}
              </AppText>
            </View>
            {actions}
          </Row>
        </MaxTextScaleContext>
      </HeaderBar>
      <View style={styles.content}>{children}</View>
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    paddingHorizontal: 20,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  headerWithBack: { paddingHorizontal: SPACING.sm },
  titles: { flex: 1 },
  content: { ...CONTENT_COLUMN, flex: 1 },
});

export default Screen;
