import { useDeferredValue, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { getAlertScheduleKey } from '../../domain/alertSchedule';
import { useIsForeground } from '../../hooks/useIsForeground';
import {
  selectActiveCodeId,
  selectActiveRecord,
  selectSettings,
} from '../../store/selectors';
import {
  readNotificationPermission,
  reconcileAlerts,
} from '../../store/thunks/alertThunks';
import ForegroundAlerts from './ForegroundAlerts';

const selectScheduleKey = state => {
  const record = selectActiveRecord(state);
  // After a failure, every change of the record is a retry.
  if (record === null || state.device.isAlertSchedulingFailing) {
    return record;
  }
  return getAlertScheduleKey(record, selectSettings(state).epiIntervalSec);
};

/** Keeps the notifications scheduled, and runs the on-screen alerts of a live code. */
const Alerts = () => {
  const dispatch = useDispatch();
  const { notificationScheduler } = useServices();
  const isForeground = useIsForeground();
  const codeId = useSelector(selectActiveCodeId);
  const scheduleKey = useDeferredValue(useSelector(selectScheduleKey));
  const settings = useSelector(selectSettings);
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const permission = useSelector(state => state.device.notificationPermission);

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
  }, [dispatch, isForeground, isRecovered, permission, scheduleKey, settings]);

  return codeId !== null && !isRecovered ? (
    <ForegroundAlerts
      key={codeId}
      codeId={codeId}
      isForeground={isForeground}
    />
  ) : null;
};

export default Alerts;
