import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { RADIUS, SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { isMissingEnergy } from '../../domain/events';
import { listLogEntries } from '../../domain/logEntries';
import { findPauseMs } from '../../domain/metrics';
import { selectClock24h, selectUnsavedIds } from '../../store/selectors';
import AppText from '../common/AppText';
import EarlierEventSheet from '../corrections/EarlierEventSheet';
import EventClockTime from '../events/EventClockTime';
import EventListHeader from '../events/EventListHeader';
import EventRow from '../events/EventRow';
import NoteSheet from '../events/NoteSheet';
import ContinueActions from './ContinueActions';
import KeyTimesCard from './KeyTimesCard';
import SummaryCard from './SummaryCard';
import TimelineCard from './TimelineCard';

// Stats are in three columns, and each event row has four.
const MAX_TEXT_SCALE = 1.3;

const ReviewRow = memo(function ReviewRow(rowProps) {
  const { entry, isReadOnly, clock24h } = rowProps;
  const trailingText = (
    <View>
      {!isReadOnly && isMissingEnergy(entry.event) && (
        <AppText variant="control" color="primary" maxScale={1}>
          Add joules
        </AppText>
      )}
      <EventClockTime event={entry.event} clock24h={clock24h} />
    </View>
  );
  return <EventRow {...rowProps} trailingText={trailingText} />;
});

const LogReview = ({ record }) => {
  const { colors } = useTheme();
  const clock24h = useSelector(selectClock24h);
  const unsavedIds = useSelector(selectUnsavedIds);
  const codeId = record.code.id;
  // An unfinished log is corrected after it is ended or resumed.
  const isReadOnly = record.code.status !== 'saved';
  const surfaceStyle = { backgroundColor: colors.surface };
  const actions = [
    {
      label: 'Add event',
      icon: 'history',
      dialog: <EarlierEventSheet codeId={codeId} />,
    },
    { label: 'Add note', icon: 'plus', dialog: <NoteSheet codeId={codeId} /> },
  ];

  const header = (
    <View style={styles.header}>
      <SummaryCard record={record} />
      <ContinueActions record={record} />
      <TimelineCard record={record} />
      <KeyTimesCard record={record} />
      <View style={[styles.listTop, surfaceStyle]}>
        <EventListHeader actions={isReadOnly ? [] : actions} />
      </View>
    </View>
  );

  return (
    <MaxTextScaleContext value={MAX_TEXT_SCALE}>
      <FlatList
        data={listLogEntries(record.events)}
        keyExtractor={entry => entry.event.id}
        renderItem={({ item }) => (
          <ReviewRow
            entry={item}
            pauseMs={findPauseMs(record.events, item.event)}
            isUnsaved={unsavedIds.includes(item.event.id)}
            clock24h={clock24h}
            isReadOnly={isReadOnly}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={<View style={[styles.listBottom, surfaceStyle]} />}
        windowSize={7}
        contentContainerStyle={styles.content}
      />
    </MaxTextScaleContext>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  listTop: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  listBottom: {
    height: RADIUS.card,
    // Covers the divider of the last row.
    marginTop: -1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default memo(LogReview);
