import { FlatList, StyleSheet } from 'react-native';

import licences from '../../assets/licences.json';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import Sheet from '../../components/dialogs/Sheet';
import SettingRow from '../../components/settings/SettingRow';
import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';

const LicencesScreen = ({ navigation }) => {
  const openDialog = useOpenDialog();

  const renderLicence = ({ item: { name, licence, text } }) => {
    const sheet = (
      <Sheet title={name} subtitle={licence}>
        <AppText variant="secondary">{text}</AppText>
      </Sheet>
    );
    return (
      <Card style={styles.card}>
        <SettingRow
          title={name}
          description={licence}
          onPress={() => openDialog(sheet)}
        />
      </Card>
    );
  };

  return (
    <Screen
      title="Licences"
      subtitle="Open-source work in Pulsemark"
      onBack={navigation.goBack}
    >
      <FlatList
        data={licences}
        keyExtractor={item => item.name}
        renderItem={renderLicence}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  card: { overflow: 'hidden' },
});

export default LicencesScreen;
