import { useSelector } from 'react-redux';

import { hasClockChanged, isClockBehindRecord } from '../domain/clockChange';
import { undoEvent } from '../domain/commands/liveCommands';
import { findLimitMessage } from '../domain/eventLimit';
import { findSuggestedTransition } from '../domain/suggestions';
import { findLastEnteredEvent, getUndoRemainingSec } from '../domain/undo';
import { selectAreAlertsAllowed } from '../store/selectors';
import { runCommand } from '../store/thunks/codeThunks';
import { formatDuration } from '../utils/formatTime';
import { useClockValue } from './useClockValue';
import { useLogEvent } from './useLogEvent';
import { useRunAction } from './useRunAction';
import { useSoundNotice } from './useSoundNotice';
import { useWindowLayout } from './useWindowLayout';

const SUGGESTIONS = {
  rosc: {
    icon: 'heart-pulse',
    message: 'Has circulation returned?',
    actionLabel: 'Log ROSC',
  },
  rearrest: {
    icon: 'heart-flash',
    message: 'Has the patient arrested again?',
    actionLabel: 'Log re-arrest',
  },
};

const CLOCK_NOTICE = {
  id: 'clockChanged',
  icon: 'clock-alert-outline',
  message: 'The clock changed: timers may read short. Restart the CPR cycle.',
};

const NO_ALERTS_NOTICE = {
  id: 'noAlerts',
  variant: 'info',
  icon: 'bell-off-outline',
  message: 'No alerts while the phone is locked.',
};

const selectShowsNoAlertsNotice = state =>
  // A short window has no room for both this and the visual pulse.
  !state.device.isAudioUnavailable &&
  state.device.notificationPermission !== null &&
  (!selectAreAlertsAllowed(state) || state.device.isAlertSchedulingFailing);

/** Returns the most urgent notice of the live screen that is not dismissed, or null. */
export const useLiveNotice = record => {
  const { code, events } = record;
  const runAction = useRunAction();
  const logDraft = useLogEvent();
  const dismissedIds = useSelector(
    state => state.activeCode.dismissedNoticeIds,
  );
  const showsNoAlertsNotice = useSelector(selectShowsNoAlertsNotice);
  const soundNotice = useSoundNotice(code);
  const isClockBehind = useClockValue(nowMs =>
    isClockBehindRecord(record, nowMs),
  );
  const { isCompact } = useWindowLayout();
  const lastEnteredEvent = findLastEnteredEvent(record);
  const canUndo = useClockValue(
    nowMs =>
      lastEnteredEvent !== null &&
      getUndoRemainingSec(lastEnteredEvent, nowMs) > 0,
  );
  // A short feed has room for Undo or a notice, and Undo is the more urgent.
  const isUndoPreferred = isCompact && canUndo;
  const limitMessage = findLimitMessage(events);
  const suggestion = findSuggestedTransition(events);

  const notices = [
    limitMessage && {
      id: 'limit',
      isPermanent: true,
      message: `${limitMessage} End it and start another.`,
    },
    soundNotice,
    // The row of a late entry, and its Undo, can be far down the feed.
    canUndo &&
      lastEnteredEvent.isBackdated && {
        id: `added-${lastEnteredEvent.id}`,
        variant: 'info',
        icon: 'history',
        message: `Added at ${formatDuration(lastEnteredEvent.offsetMs)}.`,
        actionLabel: 'Undo',
        onAction: () =>
          runAction(
            runCommand(code.id, undoEvent, { eventId: lastEnteredEvent.id }),
          ),
      },
    suggestion && {
      ...SUGGESTIONS[suggestion.type],
      id: suggestion.event.id,
      variant: 'info',
      onAction: () => logDraft({ type: suggestion.type }, 'medium'),
    },
    (isClockBehind || hasClockChanged(events)) && CLOCK_NOTICE,
    showsNoAlertsNotice && !isUndoPreferred && NO_ALERTS_NOTICE,
  ];
  return (
    notices.find(notice => notice && !dismissedIds.includes(notice.id)) ?? null
  );
};
