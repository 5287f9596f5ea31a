import { MAX_EVENT_COUNT } from '../constants/limits';
import { toIsoString } from '../utils/time';
import { getCurrentCprIntervalSec, listCycleTimes } from './cycleSchedule';
import { createEvent } from './events';
import { createReplayState, replayEvent, replayEvents } from './replay';

const formatCycleLabel = cycleNumber => `CPR cycle ${cycleNumber}`;

const getFreeEventCount = eventCount =>
  Math.max(0, MAX_EVENT_COUNT - eventCount);

const appendDueCycles = (record, context) => {
  const { code, events } = record;
  const state = replayEvents(events);
  const cycleEvents = listCycleTimes(code, state, context.nowMs)
    .slice(0, getFreeEventCount(events.length))
    .map((atMs, index) => {
      const label = formatCycleLabel(state.cycleCount + index + 1);
      return createEvent(code, { type: 'cpr_cycle', atMs, label }, context);
    });
  return cycleEvents.length === 0
    ? record
    : { code, events: events.concat(cycleEvents) };
};

/**
 * Appends the cycles that are due, then applies a changed CPR interval setting.
 * Returns `record` itself when there is nothing to do.
 */
export const syncCycles = (record, context) => {
  if (record.code.status !== 'active') {
    return record;
  }
  const currentRecord = appendDueCycles(record, context);
  const { code, events } = currentRecord;
  const intervalSec = context.settings.cprIntervalSec;
  if (intervalSec === getCurrentCprIntervalSec(code)) {
    return currentRecord;
  }
  const cprIntervalChanges = [
    ...code.cprIntervalChanges,
    { at: toIsoString(context.nowMs), intervalSec },
  ];
  return appendDueCycles(
    { code: { ...code, cprIntervalChanges }, events },
    context,
  );
};

/**
 * Recomputes the cycles from the first event that differs from
 * `previousEvents`. A cycle whose boundary moved is voided. Its replacement is
 * backdated, so it raises no alert.
 */
export const regenerateCycles = ({ code, events }, previousEvents, context) => {
  const state = createReplayState();
  const outputEvents = [];
  let freeEventCount = getFreeEventCount(events.length);

  const appendEvent = event => {
    outputEvents.push(event);
    replayEvent(state, event);
  };

  const appendNewCycles = cycleTimes => {
    for (const atMs of cycleTimes.slice(0, freeEventCount)) {
      const draft = {
        type: 'cpr_cycle',
        atMs,
        label: formatCycleLabel(state.cycleCount + 1),
        utcOffsetMin: outputEvents.at(-1).utcOffsetMin,
        isBackdated: true,
      };
      appendEvent(createEvent(code, draft, context));
      freeEventCount -= 1;
    }
  };

  const appendWithDueCycles = event => {
    const atMs = Date.parse(event.at);
    const cycleTimes = listCycleTimes(code, state, atMs);
    if (event.type !== 'cpr_cycle') {
      appendNewCycles(cycleTimes);
      appendEvent(event);
    } else if (cycleTimes.at(-1) === atMs) {
      appendNewCycles(cycleTimes.slice(0, -1));
      appendEvent({ ...event, label: formatCycleLabel(state.cycleCount + 1) });
    } else {
      appendNewCycles(cycleTimes);
      appendEvent({ ...event, voided: true });
    }
  };

  let hasDiverged = false;
  events.forEach((event, index) => {
    hasDiverged ||= event !== previousEvents[index];
    if (hasDiverged && !event.voided) {
      appendWithDueCycles(event);
    } else {
      appendEvent(event);
    }
  });
  appendNewCycles(listCycleTimes(code, state, context.nowMs));
  return { code, events: outputEvents };
};
