import { useDispatch, useSelector } from 'react-redux';

import { useOpenDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { selectAreAlertsAllowed } from '../../store/selectors';
import { requestNotificationPermission } from '../../store/thunks/alertThunks';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Sheet from '../dialogs/Sheet';
import SheetMessage from '../dialogs/SheetMessage';
import SettingRow from './SettingRow';

const TITLE = 'Alerts when locked';

const LockedAlertsSheet = () => {
  const dispatch = useDispatch();
  const { systemSettings } = useServices();
  const isAllowed = useSelector(selectAreAlertsAllowed);

  return (
    <Sheet title={TITLE} subtitle={isAllowed ? 'Allowed' : 'Not allowed'}>
      <SheetMessage>
        {isAllowed
          ? 'A notification tells you when a CPR cycle ends or epinephrine is due. Silent mode and Do Not Disturb can mute it.'
          : 'Timers alert only while Pulsemark is on screen. If your phone no longer asks, allow notifications in its settings.'}
      </SheetMessage>
      {!isAllowed && (
        <Button
          label="Allow alerts"
          onPress={() => dispatch(requestNotificationPermission())}
        />
      )}
      <Button
        label="Open phone settings"
        variant="outlined"
        onPress={systemSettings.openAppSettings}
      />
    </Sheet>
  );
};

const LockedAlertsRow = () => {
  const openDialog = useOpenDialog();
  const isAllowed = useSelector(selectAreAlertsAllowed);
  const color = isAllowed ? 'primary' : 'destructive';

  return (
    <SettingRow title={TITLE} onPress={() => openDialog(<LockedAlertsSheet />)}>
      <Icon
        name={isAllowed ? 'check-circle' : 'bell-off-outline'}
        color={color}
      />
      <AppText variant="control" color={color}>
        {isAllowed ? 'Allowed' : 'Off'}
      </AppText>
    </SettingRow>
  );
};

export default LockedAlertsRow;
