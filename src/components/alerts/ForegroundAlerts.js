import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { getImminentAlertKey } from '../../domain/alertSchedule';
import { logDueCycles } from '../../domain/commands/liveCommands';
import { getCprTimer, getEpiTimer, hasDueCycle } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { selectSettings } from '../../store/selectors';
import { reconcileAlerts } from '../../store/thunks/alertThunks';
import { runCommand } from '../../store/thunks/codeThunks';
import { joinParts } from '../../utils/formatText';

/** Logs due cycles, and vibrates and announces once for each alarm. Renders nothing. */
const ForegroundAlerts = ({ record, isForeground }) => {
  const dispatch = useDispatch();
  const { hapticFeedback } = useServices();
  const { epiIntervalSec, vibrate } = useSelector(selectSettings);
  const previousAlarmsRef = useRef({});
  const { isCycleDue, cprAlarmAtMs, isEpiDue, imminentAlertKey } =
    useClockValue(nowMs => ({
      isCycleDue: hasDueCycle(record, nowMs),
      cprAlarmAtMs: getCprTimer(record, nowMs).alarmAtMs,
      isEpiDue: getEpiTimer(record, epiIntervalSec, nowMs).alarmAtMs !== null,
      imminentAlertKey: getImminentAlertKey(record, epiIntervalSec, nowMs),
    }));

  useEffect(() => {
    if (isCycleDue) {
      dispatch(runCommand(record.code.id, logDueCycles));
    }
  }, [dispatch, isCycleDue, record]);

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

export default ForegroundAlerts;
