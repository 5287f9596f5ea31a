import { ScrollView, StyleSheet } from 'react-native';

import { version } from '../../../app.json';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import TitledText from '../../components/common/TitledText';
import { SPACING } from '../../config/theme';
import { ABOUT_SECTIONS } from '../../constants/aboutSections';

const AboutScreen = ({ navigation }) => (
  <Screen
    title="About Pulsemark"
    subtitle={`Version ${version}`}
    onBack={navigation.goBack}
  >
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {ABOUT_SECTIONS.map(({ icon, title, paragraphs }) => (
        <Card key={title} isPadded>
          <Row gap={SPACING.md}>
            <IconTile icon={icon} size={40} />
            <TitledText
              title={title}
              titleProps={{ role: 'heading', size: 18 }}
            />
          </Row>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});

export default AboutScreen;
