import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../config/theme';
import Card from '../common/Card';
import { MIN_ROW_HEIGHT } from '../events/EventRow';
import FeedHeader from './FeedHeader';
import FeedProvider from './FeedProvider';
import FeedRows from './FeedRows';

const INITIAL_VISIBLE_ROW_COUNT = 2;
const MIN_MOUNTED_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 10;
const PAGE_HEIGHT = PAGE_ROW_COUNT * MIN_ROW_HEIGHT;

/**
 * Mounts the newest rows, down to a page below the scroll position.
 * A virtualized list would render every mounted cell again for each new event.
 */
const EventFeed = ({ codeId }) => {
  const scrollViewRef = useRef(null);
  const [visibleRowCount, setVisibleRowCount] = useState(
    INITIAL_VISIBLE_ROW_COUNT,
  );
  const [scrolledPageCount, setScrolledPageCount] = useState(0);
  // Two rows more than are visible, so that the feed can always be scrolled.
  const rowCount =
    Math.max(MIN_MOUNTED_ROW_COUNT, visibleRowCount + 2) +
    scrolledPageCount * PAGE_ROW_COUNT;

  const handleLayout = ({ nativeEvent: { layout } }) =>
    setVisibleRowCount(Math.floor(layout.height / MIN_ROW_HEIGHT));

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
      <FeedProvider visibleRowCount={visibleRowCount}>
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
            onEventEntered={scrollToNewestRow}
          />
        </ScrollView>
      </FeedProvider>
    </Card>
  );
};

const styles = StyleSheet.create({
  // Notices can hide the rows, but not the header.
  card: { flex: 1, minHeight: MIN_TOUCH_SIZE, overflow: 'hidden' },
});

export default EventFeed;
