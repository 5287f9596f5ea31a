import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { selectActiveRecord, selectSettings } from '../../store/selectors';
import {
  readNotificationPermission,
  reconcileAlerts,
} from '../../store/thunks/alertThunks';
import ForegroundAlerts from './ForegroundAlerts';

/** Keeps the notifications scheduled, and runs the on-screen alerts of a live code. */
const Alerts = () => {
  const dispatch = useDispatch();
  const { notificationScheduler } = useServices();
  const isForeground = useIsForeground();
  const record = useSelector(selectActiveRecord);
  const settings = useSelector(selectSettings);
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const permission = useSelector(state => state.device.notificationPermission);
  const codeId = record?.code.id;

  useEffect(() => {
    if (isForeground) {
      dispatch(readNotificationPermission());
      notificationScheduler.removeDeliveredAlerts();
    }
  }, [dispatch, notificationScheduler, isForeground, codeId]);

  useEffect(() => {
    if (permission !== null) {
      // A recovered code has no on-screen alerts until it is resumed.
      dispatch(reconcileAlerts(isForeground && !isRecovered));
    }
  }, [dispatch, isForeground, isRecovered, permission, record, settings]);

  return record !== null && !isRecovered ? (
    <ForegroundAlerts
      key={codeId}
      record={record}
      isForeground={isForeground}
    />
  ) : null;
};

export default Alerts;
