import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { listLogEntries } from '../../domain/logEntries';
import { useRecord } from '../../hooks/useRecord';
import AppText from '../common/AppText';
import Card from '../common/Card';
import { MIN_ROW_HEIGHT } from '../events/EventRow';
import FeedHeader from './FeedHeader';
import FeedRow from './FeedRow';

const MIN_VISIBLE_ROW_COUNT = 7;
const PAGE_ROW_COUNT = 10;
const PAGE_HEIGHT = PAGE_ROW_COUNT * MIN_ROW_HEIGHT;

const FeedRows = ({ codeId, rowCount, onEntry }) => {
  const { code, events } = useRecord(codeId);
  const entries = listLogEntries(events);
  // Deferred, so that the oldest row is unmounted after the new one is shown.
  const startIndex = useDeferredValue(Math.max(0, entries.length - rowCount));

  const reportEntry = useEffectEvent(onEntry);
  useEffect(() => {
    reportEntry();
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
    .map(entry => <FeedRow key={entry.event.id} {...entry} />);
};

/**
 * Mounts the newest rows, down to a page below the scroll position.
 * A virtualized list would render every mounted cell again for each new event.
 */
const EventFeed = ({ codeId }) => {
  const [visibleRowCount, setVisibleRowCount] = useState(MIN_VISIBLE_ROW_COUNT);
  const scrollViewRef = useRef(null);
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  // One row more than fits, so that the feed can always be scrolled.
  const rowCount = visibleRowCount + 1 + scrolledPageCount * PAGE_ROW_COUNT;

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setVisibleRowCount(
      Math.max(
        MIN_VISIBLE_ROW_COUNT,
        Math.ceil(layout.height / MIN_ROW_HEIGHT),
      ),
    );

  const handleScroll = ({ nativeEvent: { contentOffset } }) =>
    setScrolledPageCount(
      contentOffset.y > 0 ? 1 + Math.ceil(contentOffset.y / PAGE_HEIGHT) : 0,
    );

  const scrollToNewestRow = () => {
    if (scrolledPageCount > 0) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  };

  return (
    <Card style={styles.card}>
      <FeedHeader codeId={codeId} />
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={handleLayout}
        onScroll={handleScroll}
      >
        <FeedRows
          codeId={codeId}
          rowCount={rowCount}
          onEntry={scrollToNewestRow}
        />
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  empty: { padding: SPACING.lg, textAlign: 'center' },
});

export default EventFeed;
