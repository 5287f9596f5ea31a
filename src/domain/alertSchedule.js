import { listCycleTimes } from './cycleSchedule';
import { replayEvents } from './replay';
import { getStaleTimeMs } from './staleCode';
import { getEpiDeadlineMs } from './timers';

// iOS keeps 64 scheduled notifications.
const MAX_ALERT_COUNT = 31;
// In the foreground the screen alerts, so a notification this near is cancelled.
const FOREGROUND_LEAD_MS = 2000;

const listCycleAlerts = (code, state, untilMs) =>
  listCycleTimes(code, state, untilMs).map((atMs, index) => {
    const cycleNumber = state.cycleCount + index + 1;
    return {
      id: `cpr-cycle-${cycleNumber}`,
      atMs,
      title: `CPR cycle ${cycleNumber} complete`,
    };
  });

/** Returns the alerts that are not logged yet, up to `untilMs`, epinephrine first. */
const listAlerts = (record, epiIntervalSec, untilMs) => {
  const state = replayEvents(record.events);
  const alerts = listCycleAlerts(record.code, state, untilMs);
  const atMs = getEpiDeadlineMs(record, epiIntervalSec);
  if (
    atMs !== null &&
    atMs <= untilMs &&
    atMs < getStaleTimeMs(record.code, state)
  ) {
    alerts.unshift({ id: 'epinephrine', atMs, title: 'Epinephrine due' });
  }
  return alerts;
};

/** Returns the `{ id, atMs, title }` of each notification to schedule at `nowMs`. */
export const listUpcomingAlerts = (
  record,
  epiIntervalSec,
  nowMs,
  isScreenAlerting,
) => {
  const afterMs = nowMs + (isScreenAlerting ? FOREGROUND_LEAD_MS : 0);
  return listAlerts(record, epiIntervalSec, Infinity)
    .filter(alert => alert.atMs > afterMs)
    .slice(0, MAX_ALERT_COUNT);
};

/** Returns a value that changes whenever a deadline comes within the foreground lead. */
export const getImminentAlertKey = (record, epiIntervalSec, nowMs) =>
  listAlerts(record, epiIntervalSec, nowMs + FOREGROUND_LEAD_MS)
    .map(alert => alert.id)
    .join();

/** Returns a value that changes whenever an event moves a deadline. */
export const getAlertScheduleKey = (record, epiIntervalSec) => {
  const state = replayEvents(record.events);
  const cycleTimes = listCycleTimes(record.code, state, Infinity).slice(
    0,
    MAX_ALERT_COUNT,
  );
  return [
    state.cycleCount,
    cycleTimes[0],
    cycleTimes.at(-1),
    getEpiDeadlineMs(record, epiIntervalSec),
  ].join();
};
