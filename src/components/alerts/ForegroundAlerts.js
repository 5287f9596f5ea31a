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

/** Logs due cycles, and vibrates and announces once for each alarm. Renders nothing. */
const ForegroundAlerts = ({ record, isForeground }) => {
  const dispatch = useDispatch();
  const { hapticFeedback } = useServices();
  const { epiIntervalSec, vibrate } = useSelector(selectSettings);
  const raisedAlarmKeysRef = useRef(new Set());
  const { isCycleDue, cprAlarmAtMs, epiAlarmAtMs, imminentAlertKey } =
    useClockValue(nowMs => ({
      isCycleDue: hasDueCycle(record, nowMs),
      cprAlarmAtMs: getCprTimer(record, nowMs).alarmAtMs,
      epiAlarmAtMs: getEpiTimer(record, epiIntervalSec, nowMs).alarmAtMs,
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
    const raisedAlarmKeys = raisedAlarmKeysRef.current;
    const newAlarms = [
      {
        atMs: cprAlarmAtMs,
        key: `cpr-${cprAlarmAtMs}`,
        message: 'CPR cycle complete.',
      },
      {
        atMs: epiAlarmAtMs,
        key: `epi-${epiAlarmAtMs}`,
        message: 'Epinephrine due.',
      },
    ].filter(({ atMs, key }) => atMs !== null && !raisedAlarmKeys.has(key));
    if (!isForeground || newAlarms.length === 0) {
      return;
    }
    newAlarms.forEach(({ key }) => raisedAlarmKeys.add(key));
    AccessibilityInfo.announceForAccessibility(
      newAlarms.map(({ message }) => message).join(' '),
    );
    // One pattern for simultaneous alarms: iOS drops a call made during another.
    if (vibrate) {
      hapticFeedback.vibrateAlert();
    }
  }, [cprAlarmAtMs, epiAlarmAtMs, hapticFeedback, isForeground, vibrate]);

  return null;
};

export default ForegroundAlerts;
