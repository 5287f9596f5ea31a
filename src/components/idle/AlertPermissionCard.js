import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { selectSettings } from '../../store/selectors';
import { requestNotificationPermission } from '../../store/thunks/alertThunks';
import { setSetting } from '../../store/thunks/preferenceThunks';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import Row from '../common/Row';
import TitledText from '../common/TitledText';

const AlertPermissionCard = () => {
  const dispatch = useDispatch();
  const permission = useSelector(state => state.device.notificationPermission);
  const { isAlertPromptDismissed } = useSelector(selectSettings);
  // Android reports denied before it has ever asked, so that state prompts too.
  if (
    isAlertPromptDismissed ||
    permission === null ||
    permission === 'granted'
  ) {
    return null;
  }

  const dismissPrompt = () =>
    dispatch(setSetting('isAlertPromptDismissed', true));
  const requestPermission = async () => {
    await dispatch(requestNotificationPermission());
    dismissPrompt();
  };

  return (
    <Card isPadded style={styles.card}>
      <Row gap={SPACING.md}>
        <IconTile icon="bell-ring-outline" />
        <TitledText
          title="Alerts when locked"
          description="Get CPR and epinephrine alerts with the screen off."
        />
      </Row>
      <Row style={styles.buttons}>
        <Button
          label="Not now"
          variant="text"
          isSmall
          onPress={dismissPrompt}
        />
        <Button
          label="Allow alerts"
          variant="tonal"
          isSmall
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  buttons: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});

export default AlertPermissionCard;
