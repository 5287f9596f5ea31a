import { memo, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { FeedContext } from '../../context/FeedContext';
import { isMissingEnergy } from '../../domain/events';
import Button from '../common/Button';
import EventClockTime from '../events/EventClockTime';
import EventRow from '../events/EventRow';
import UndoButton from '../events/UndoButton';
import { useOpenJoulesSheet } from '../events/useOpenJoulesSheet';

/** Returns `{ hasUndo, hasAddEnergy, hasClockTime }`, all unset in the first render of a new row. */
const useRowControls = event => {
  const { events, promptEventId, rowUndoEvent } = useContext(FeedContext);
  if (events.lastIndexOf(event) === -1) {
    return {};
  }
  const hasUndo = event === rowUndoEvent;
  const hasAddEnergy = isMissingEnergy(event) && event.id !== promptEventId;
  return { hasUndo, hasAddEnergy, hasClockTime: !hasUndo && !hasAddEnergy };
};

const RowClockTime = ({ event, clock24h }) =>
  useRowControls(event).hasClockTime ? (
    <EventClockTime event={event} clock24h={clock24h} />
  ) : null;

const AddEnergyButton = ({ event }) => {
  const openJoulesSheet = useOpenJoulesSheet();
  return (
    <Button
      label="Add joules"
      variant="text"
      isSmall
      onPress={() => openJoulesSheet(event)}
    />
  );
};

const RowButtons = ({ event }) => {
  const { hasUndo, hasAddEnergy } = useRowControls(event);
  return (
    <>
      {hasAddEnergy && <AddEnergyButton event={event} />}
      {hasUndo && <UndoButton event={event} style={styles.undo} />}
    </>
  );
};

// Only RowClockTime and RowButtons read the context, so moving Undo renders no row.
const FeedRow = ({ pauseMs, isUnsaved, clock24h, ...entry }) => (
  <EventRow
    entry={entry}
    pauseMs={pauseMs}
    isUnsaved={isUnsaved}
    clock24h={clock24h}
    trailingText={<RowClockTime event={entry.event} clock24h={clock24h} />}
    controls={<RowButtons event={entry.event} />}
  />
);

const styles = StyleSheet.create({
  // Stays in view when a tall row is cut off by a short feed.
  undo: { alignSelf: 'flex-start', marginTop: 2 },
});

// An entry is spread into props, so that an unchanged row is shallowly equal.
export default memo(FeedRow);
