import { useSelector } from 'react-redux';

import { hasClockChanged, isClockBehindRecord } from '../domain/clockChange';
import { findLimitMessage } from '../domain/eventLimit';
import { findSuggestedTransition } from '../domain/suggestions';
import { selectAreAlertsAllowed } from '../store/selectors';
import { useLiveValue } from './useLiveValue';
import { useLogEvent } from './useLogEvent';
import { useSoundNotice } from './useSoundNotice';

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
  // A short window cannot fit NO_ALERTS_NOTICE with VisualPulse or SaveFailureNotice.
  !state.device.isAudioUnavailable &&
  !state.storage.isWriteFailing &&
  state.device.notificationPermission !== null &&
  (!selectAreAlertsAllowed(state) || state.device.isAlertSchedulingFailing);

const getRecordStatus = (record, nowMs) => ({
  limitMessage: findLimitMessage(record.events),
  isClockChanged:
    hasClockChanged(record.events) || isClockBehindRecord(record, nowMs),
  ...findSuggestedTransition(record.events),
});

/** Returns the most urgent notice of the live screen that is not dismissed, or null. */
export const useLiveNotice = () => {
  const logDraft = useLogEvent();
  const dismissedIds = useSelector(
    state => state.activeCode.dismissedNoticeIds,
  );
  const showsNoAlertsNotice = useSelector(selectShowsNoAlertsNotice);
  const soundNotice = useSoundNotice();
  const { limitMessage, isClockChanged, suggestedType, sourceEventId } =
    useLiveValue(getRecordStatus);

  const notices = [
    limitMessage && {
      id: 'limit',
      isPermanent: true,
      message: `${limitMessage} End it and start another.`,
    },
    soundNotice,
    suggestedType && {
      ...SUGGESTIONS[suggestedType],
      id: sourceEventId,
      variant: 'info',
      onAction: () => logDraft({ type: suggestedType }, 'medium'),
    },
    isClockChanged && CLOCK_NOTICE,
    showsNoAlertsNotice && NO_ALERTS_NOTICE,
  ];
  return (
    notices.find(notice => notice && !dismissedIds.includes(notice.id)) ?? null
  );
};
