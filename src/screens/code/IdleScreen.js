import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Notice from '../../components/common/Notice';
import ReadFailureNotice from '../../components/common/ReadFailureNotice';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import StatGrid from '../../components/common/StatGrid';
import AlertPermissionCard from '../../components/idle/AlertPermissionCard';
import SavedCodesCard from '../../components/idle/SavedCodesCard';
import StartButton from '../../components/idle/StartButton';
import { RADIUS, SPACING } from '../../config/theme';
import { SCHEMA_VERSION } from '../../domain/storedFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { selectSettings } from '../../store/selectors';
import { startCode } from '../../store/thunks/codeThunks';
import { formatInterval } from '../../utils/formatTime';

/** With a `recoveryBanner` a code is still active, so Start is disabled. */
const IdleScreen = ({ recoveryBanner }) => {
  const runAction = useRunAction();
  const settings = useSelector(selectSettings);
  const isDataNewer = useSelector(
    state => state.storage.schemaVersion > SCHEMA_VERSION,
  );
  const canStart = recoveryBanner === undefined;
  const handleStart = isCprInProgress =>
    runAction(startCode({ isCprInProgress }), 'heavy');

  return (
    <Screen title="Pulsemark" subtitle="Code timer and resuscitation log">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {recoveryBanner}
        <ReadFailureNotice sliceName="activeCode" />
        <StartButton disabled={!canStart} onPress={() => handleStart(false)} />
        {canStart && (
          <Button
            label="Start with CPR in progress"
            icon="play"
            variant="outlined"
            onPress={() => handleStart(true)}
            style={styles.cprStart}
          />
        )}
        <ReadFailureNotice sliceName="settings" />
        <ReadFailureNotice sliceName="lists" />
        {isDataNewer && (
          <Notice message="Some data was saved by a newer Pulsemark. Update the app to open all of it." />
        )}
        {canStart && (
          <>
            <AlertPermissionCard />
            <Card isPadded>
              <StatGrid
                stats={[
                  {
                    label: 'CPR cycle',
                    value: formatInterval(settings.cprIntervalSec),
                  },
                  {
                    label: 'Epinephrine',
                    value: formatInterval(settings.epiIntervalSec),
                  },
                  { label: 'Metronome', value: settings.metronomeBpm },
                ]}
              />
            </Card>
          </>
        )}
        <SavedCodesCard />
        <Row style={styles.privacy}>
          <Icon name="shield-lock-outline" size={18} color="secondaryText" />
          <AppText variant="secondary" style={styles.privacyText}>
            Everything stays on this phone
          </AppText>
        </Row>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  cprStart: { minHeight: 58, borderRadius: RADIUS.card },
  privacy: { justifyContent: 'center', marginTop: 'auto' },
  privacyText: { flexShrink: 1 },
});

export default IdleScreen;
