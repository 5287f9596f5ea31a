import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { getImminentAlertKey } from '../../domain/alertSchedule';
import { logDueCycles } from '../../domain/commands/liveCommands';
import { getCprTimer, getEpiTimer, hasDueCycle } from '../../domain/timers';
import { useLiveValue } from '../../hooks/useLiveValue';
import { selectSettings } from '../../store/selectors';
import { reconcileAlerts } from '../../store/thunks/alertThunks';
import { runCommand } from '../../store/thunks/codeThunks';
import { joinParts } from '../../utils/formatText';

/** Logs due cycles, and vibrates and announces once for each alarm. Renders nothing. */
const ForegroundAlerts = ({ codeId, isForeground }) => {
  const dispatch = useDispatch();
  const { hapticFeedback } = useServices();
  const { epiIntervalSec, vibrate } = useSelector(selectSettings);
  const previousAlarmsRef = useRef({});
  const { recordWithDueCycle, cprAlarmAtMs, isEpiDue, imminentAlertKey } =
    useLiveValue((record, nowMs) => ({
      recordWithDueCycle: hasDueCycle(record, nowMs) ? record : null,
      cprAlarmAtMs: getCprTimer(record, nowMs).alarmAtMs,
      isEpiDue: getEpiTimer(record, epiIntervalSec, nowMs).alarmAtMs !== null,
      imminentAlertKey: getImminentAlertKey(record, epiIntervalSec, nowMs),
    }));

  useEffect(() => {
    if (recordWithDueCycle !== null) {
      dispatch(runCommand(codeId, logDueCycles));
    }
  }, [codeId, dispatch, recordWithDueCycle]);

  // Cancels the notification of an alert that the screen is about to raise.
  useEffect(() => {
    if (isForeground && imminentAlertKey !== '') {
      dispatch(reconcileAlerts(true));
    }
  }, [dispatch, isForeground, imminentAlertKey]);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const previous = previousAlarmsRef.current;
    previousAlarmsRef.current = { cprAlarmAtMs, isEpiDue };
    const isNewCprAlarm =
      cprAlarmAtMs !== null && cprAlarmAtMs !== previous.cprAlarmAtMs;
    const message = joinParts(
      [
        isNewCprAlarm && 'CPR cycle complete.',
        isEpiDue && !previous.isEpiDue && 'Epinephrine due.',
      ],
      ' ',
    );
    if (message === '') {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    // One pattern for simultaneous alarms: iOS drops a call made during another.
    if (vibrate) {
      hapticFeedback.vibrateAlert();
    }
  }, [cprAlarmAtMs, isEpiDue, hapticFeedback, isForeground, vibrate]);

  return null;
};

export default memo(ForegroundAlerts);
