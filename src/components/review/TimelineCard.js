import { useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../../config/theme';
import { WindowSizeContext } from '../../context/WindowSizeContext';
import {
  describeTimeline,
  layoutTimeline,
} from '../../domain/timeline/layoutTimeline';
import { findNearestMarkerIndex } from '../../domain/timeline/markers';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinParts } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import TimelineChart from './TimelineChart';

// The padding of the screen and of the card, on both sides.
const HORIZONTAL_INSET = 4 * SPACING.lg;
const MAX_LISTED_EVENT_COUNT = 12;

const describeMarker = ({ events }) => {
  const lines = events
    .slice(0, MAX_LISTED_EVENT_COUNT)
    .map(({ offsetMs, label, detail }) =>
      joinParts([formatDuration(offsetMs), label, detail], ' '),
    );
  const omittedCount = events.length - lines.length;
  return joinParts(
    [...lines, omittedCount > 0 && `and ${omittedCount} more`],
    '\n',
  );
};

const TimelineCard = ({ record }) => {
  const windowSize = useContext(WindowSizeContext);
  const width =
    Math.min(windowSize.width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const layout = useMemo(() => layoutTimeline(record, width), [record, width]);
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const { markers } = layout;
  const selectedMarker = markers[selectedIndex];
  const selectionText = selectedMarker && describeMarker(selectedMarker);
  useAnnouncement(selectionText);

  // Markers are smaller than a fingertip, so a tap selects the nearest one.
  const selectNearestMarker = ({ nativeEvent: { locationX, locationY } }) =>
    setSelectedIndex(findNearestMarkerIndex(markers, locationX, locationY));

  return (
    <Card isPadded>
      <AppText role="heading" variant="title">
        Timeline
      </AppText>
      <View
        testID="timeline"
        accessible
        role="img"
        aria-label={describeTimeline(record)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectNearestMarker}
      >
        <TimelineChart layout={layout} selectedMarker={selectedMarker} />
      </View>
      {markers.length === 0 && (
        <AppText variant="secondary" style={styles.emptyText}>
          No shocks, drugs or rhythms were logged
        </AppText>
      )}
      {markers.length > 0 && (
        <Row gap={0} style={styles.selection}>
          <IconButton
            icon="chevron-left"
            label="Previous marker"
            repeatWindowMs={0}
            disabled={selectedIndex <= 0}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
          />
          <AppText
            testID="timeline-selection"
            variant={selectionText ? 'control' : 'secondary'}
            style={styles.selectionText}
          >
            {selectionText ?? 'Tap a marker to see its event'}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next marker"
            repeatWindowMs={0}
            disabled={selectedIndex >= markers.length - 1}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
          />
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  emptyText: { textAlign: 'center' },
  selection: { margin: -SPACING.md },
  selectionText: { flex: 1, paddingVertical: SPACING.sm, textAlign: 'center' },
});

export default TimelineCard;
