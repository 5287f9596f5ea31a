import { listUpcomingAlerts } from '../../domain/alertSchedule';
import {
  selectActiveRecord,
  selectAreAlertsAllowed,
  selectSettings,
} from '../selectors';
import { deviceStateChanged } from '../slices/deviceSlice';

export const readNotificationPermission =
  () =>
  async (dispatch, _getState, { services }) => {
    const notificationPermission =
      await services.notificationScheduler.getPermission();
    dispatch(deviceStateChanged({ notificationPermission }));
  };

export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { services }) => {
    const notificationPermission =
      await services.notificationScheduler.requestPermission();
    dispatch(deviceStateChanged({ notificationPermission }));
  };

/** Replaces the scheduled notifications with the active code's deadlines. */
export const reconcileAlerts =
  isScreenAlerting =>
  (dispatch, getState, { services, enqueueAlertUpdate }) =>
    enqueueAlertUpdate(async () => {
      const record = selectActiveRecord(getState());
      const { epiIntervalSec, vibrate } = selectSettings(getState());
      const alerts =
        record !== null && selectAreAlertsAllowed(getState())
          ? listUpcomingAlerts(
              record,
              epiIntervalSec,
              Date.now(),
              isScreenAlerting,
            )
          : [];
      try {
        await services.notificationScheduler.replaceAlerts(alerts, { vibrate });
        dispatch(deviceStateChanged({ isAlertSchedulingFailing: false }));
      } catch {
        dispatch(deviceStateChanged({ isAlertSchedulingFailing: true }));
      }
    });
