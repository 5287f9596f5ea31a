import { useEffect, useRef } from 'react';
import { StyleSheet, VirtualizedList } from 'react-native';

import { SPACING } from '../../config/theme';
import { listLogEntries } from '../../domain/logEntries';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FeedHeader from './FeedHeader';
import FeedRow from './FeedRow';

const getNewestFirst = (entries, index) => entries[entries.length - 1 - index];
const getEntryCount = entries => entries.length;
const getEntryKey = entry => entry.event.id;
const renderEntry = ({ item }) => <FeedRow {...item} />;

const EmptyFeed = () => (
  <AppText variant="secondary" style={styles.empty}>
    Each tap is logged here with its time.
  </AppText>
);

const EventFeed = ({ record: { code, events } }) => {
  const listRef = useRef(null);
  const isScrolledRef = useRef(false);

  // Brings a new entry and its Undo into view.
  useEffect(() => {
    if (isScrolledRef.current) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [code.lastEnteredEventId]);

  return (
    <Card style={styles.card}>
      <FeedHeader codeId={code.id} />

      <VirtualizedList
        ref={listRef}
        tabIndex={0}
        data={listLogEntries(events)}
        getItem={getNewestFirst}
        getItemCount={getEntryCount}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        ListEmptyComponent={EmptyFeed}
        initialNumToRender={8}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        onScroll={event => {
          isScrolledRef.current = event.nativeEvent.contentOffset.y > 0;
        }}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  empty: { padding: SPACING.lg, textAlign: 'center' },
});

export default EventFeed;
