import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { version } from '../../../app.json';
import AppText from '../../components/common/AppText';
import ReadFailureNotice from '../../components/common/ReadFailureNotice';
import Screen from '../../components/common/Screen';
import SwitchRow from '../../components/common/SwitchRow';
import ChoiceRow from '../../components/settings/ChoiceRow';
import LockedAlertsRow from '../../components/settings/LockedAlertsRow';
import OneTapGroup from '../../components/settings/OneTapGroup';
import SettingRow from '../../components/settings/SettingRow';
import SettingsGroup from '../../components/settings/SettingsGroup';
import SoundRow from '../../components/settings/SoundRow';
import StepperRow from '../../components/settings/StepperRow';
import { SPACING } from '../../config/theme';
import {
  APPEARANCE_OPTIONS,
  TEXT_SCALE_OPTIONS,
} from '../../constants/displayOptions';
import { useChangeSetting } from '../../hooks/useChangeSetting';
import { selectSettings } from '../../store/selectors';
import { formatInterval } from '../../utils/formatTime';

const SettingSwitch = ({ name, ...rowProps }) => {
  const changeSetting = useChangeSetting();
  const isOn = useSelector(state => selectSettings(state)[name]);
  return (
    <SwitchRow
      isOn={isOn}
      onChange={value => changeSetting(name, value)}
      {...rowProps}
    />
  );
};

const SettingsScreen = ({ navigation }) => (
  <Screen title="Settings" subtitle="Match your local protocol">
    <ScrollView contentContainerStyle={styles.content}>
      <ReadFailureNotice sliceName="settings" />
      <SettingsGroup title="Metronome">
        <StepperRow name="metronomeBpm" title="Rate" description="per minute" />
        <SoundRow />
      </SettingsGroup>
      <SettingsGroup title="Timers">
        <StepperRow
          name="cprIntervalSec"
          title="CPR cycle"
          formatValue={formatInterval}
        />
        <StepperRow
          name="epiIntervalSec"
          title="Epinephrine"
          formatValue={formatInterval}
        />
        <SettingSwitch
          name="restartCycleOnRhythmOrShock"
          title="New cycle after rhythm or shock"
        />
      </SettingsGroup>
      <SettingsGroup title="Alerts">
        <SettingSwitch
          name="vibrate"
          title="Vibration alerts"
          description={
            Platform.OS === 'ios'
              ? 'When off, alerts on the lock screen are silent too'
              : undefined
          }
        />
        <LockedAlertsRow />
      </SettingsGroup>
      <SettingsGroup title="Display">
        <SettingSwitch name="clock24h" title="24-hour clock" />
        <ChoiceRow
          name="appearance"
          title="Appearance"
          options={APPEARANCE_OPTIONS}
        />
        <ChoiceRow
          name="textScale"
          title="Text size"
          options={TEXT_SCALE_OPTIONS}
        />
      </SettingsGroup>
      <OneTapGroup />
      <SettingsGroup title="About">
        <SettingRow
          title="About Pulsemark"
          description="Guide, privacy and intended use"
          onPress={() => navigation.navigate('About')}
        />
        <SettingRow
          title="Licences"
          onPress={() => navigation.navigate('Licences')}
        />
        <SettingRow title="Version">
          <AppText variant="secondary">{version}</AppText>
        </SettingRow>
      </SettingsGroup>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});

export default SettingsScreen;
