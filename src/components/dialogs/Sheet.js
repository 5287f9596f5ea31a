import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../config/theme';
import { useCurrentDialog } from '../../context/DialogContext';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../common/AppText';
import ErrorText from '../common/ErrorText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TitledText from '../common/TitledText';
import SheetBody from './SheetBody';
import SheetButtons from './SheetButtons';
import SheetModal from './SheetModal';

const DEFAULT_MAX_TEXT_SCALE = 1.5;

/**
 * A bottom sheet whose `children` scroll between the header and `buttons`. With
 * `hasUnsavedInput`, closing it asks first. `headerAction` replaces Close.
 * A `firstFieldError` scrolls that field back into view.
 */
const Sheet = ({
  title,
  subtitle,
  headerAction,
  buttons,
  error,
  firstFieldError = null,
  hasUnsavedInput = false,
  maxTextScale = DEFAULT_MAX_TEXT_SCALE,
  children,
}) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { closeDialog } = useCurrentDialog();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const scrollViewRef = useRef(null);
  useAnnouncement(title);

  useEffect(() => {
    if (firstFieldError !== null) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [firstFieldError]);

  const requestClose = () =>
    hasUnsavedInput ? setIsConfirmingClose(true) : closeDialog();

  const discardButtons = [
    { label: 'Discard', variant: 'destructiveText', onPress: closeDialog },
    { label: 'Keep editing', onPress: () => setIsConfirmingClose(false) },
  ];
  const footerButtons = isConfirmingClose ? discardButtons : buttons;
  const hasFooter = Boolean(footerButtons || error);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.md };

  return (
    <SheetModal label={title} onRequestClose={requestClose}>
      <MaxTextScaleContext value={maxTextScale}>
        <View style={[styles.handle, { backgroundColor: colors.accent }]} />
        <Row gap={0} style={styles.header}>
          <TitledText
            title={title}
            description={subtitle}
            titleProps={{
              role: 'heading',
              variant: 'heading',
              numberOfLines: 2,
            }}
          />
          {headerAction ?? (
            <IconButton
              icon="close"
              label="Close"
              onPress={requestClose}
              style={styles.close}
            />
          )}
        </Row>
        <SheetBody
          ref={scrollViewRef}
          hasFooter={hasFooter}
          contentStyle={!hasFooter && bottomPadding}
        >
          {children}
        </SheetBody>
        {hasFooter && (
          <View style={[styles.footer, bottomPadding]}>
            <ErrorText error={error} />
            {isConfirmingClose && (
              <AppText variant="title">Discard what you entered?</AppText>
            )}
            {footerButtons && <SheetButtons buttons={footerButtons} />}
          </View>
        )}
      </MaxTextScaleContext>
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 6,
    borderRadius: 2,
  },
  header: {
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  close: { marginRight: -SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: 10 },
});

export default Sheet;
