import { useContext, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { FeedContext } from '../../context/FeedContext';
import { listLogEntries } from '../../domain/logEntries';
import { findPauseMs } from '../../domain/metrics';
import { useRecord } from '../../hooks/useRecord';
import { selectClock24h, selectUnsavedIds } from '../../store/selectors';
import AppText from '../common/AppText';
import FeedRow from './FeedRow';

/** The newest `rowCount` rows. Calls `onEventEntered` when the user enters an event. */
const FeedRows = ({ codeId, rowCount, onEventEntered }) => {
  const { code, events } = useRecord(codeId);
  const clock24h = useSelector(selectClock24h);
  const unsavedIds = useSelector(selectUnsavedIds);
  const entries = listLogEntries(events);

  // Older rows change or unmount after the new one is shown.
  const deferredEvents = useContext(FeedContext).events;
  const startIndex = Math.max(
    0,
    listLogEntries(deferredEvents).length - rowCount,
  );

  const reportEnteredEvent = useEffectEvent(onEventEntered);
  useEffect(() => {
    reportEnteredEvent();
  }, [code.lastEnteredEventId]);

  if (entries.length === 0) {
    return (
      <AppText variant="secondary" style={styles.empty}>
        Each tap is logged here with its time.
      </AppText>
    );
  }
  return entries
    .slice(startIndex)
    .reverse()
    .map(entry => (
      <FeedRow
        key={entry.event.id}
        {...entry}
        pauseMs={findPauseMs(deferredEvents, entry.event)}
        isUnsaved={unsavedIds.includes(entry.event.id)}
        clock24h={clock24h}
      />
    ));
};

const styles = StyleSheet.create({
  empty: { padding: SPACING.lg, textAlign: 'center' },
});

export default FeedRows;
