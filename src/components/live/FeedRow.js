import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useCurrentDialog } from '../../context/DialogContext';
import { isMissingEnergy } from '../../domain/events';
import { getUndoRemainingSec } from '../../domain/undo';
import { useClockValue } from '../../hooks/useClockValue';
import { selectLastEnteredEventId } from '../../store/selectors';
import Button from '../common/Button';
import EventClockTime from '../events/EventClockTime';
import EventRow from '../events/EventRow';
import UndoButton from '../events/UndoButton';
import { useOpenJoulesSheet } from '../events/useOpenJoulesSheet';

/**
 * Returns the controls that a row shows now. Its open joules prompt takes them
 * over. `undoSec` is null in the first frame of a new row.
 */
const useRowControls = event => {
  const isPromptOpen = useCurrentDialog()?.eventId === event.id;
  const isLastEntered = useSelector(
    state => selectLastEnteredEventId(state) === event.id,
  );
  const undoSec = useClockValue(nowMs =>
    isLastEntered && !isPromptOpen ? getUndoRemainingSec(event, nowMs) : 0,
  );
  // Deferred, so that Undo moves to a new row in the frame after the row appears.
  const deferredUndoSec = useDeferredValue(undoSec, undoSec > 0 ? null : 0);
  return {
    undoSec: deferredUndoSec,
    canAddEnergy: isMissingEnergy(event) && !isPromptOpen,
  };
};

const FeedClockTime = ({ event }) => {
  const { undoSec, canAddEnergy } = useRowControls(event);
  return undoSec === 0 && !canAddEnergy ? (
    <EventClockTime event={event} />
  ) : null;
};

const FeedControls = ({ event }) => {
  const openJoulesSheet = useOpenJoulesSheet();
  const { undoSec, canAddEnergy } = useRowControls(event);
  return (
    <>
      {canAddEnergy && (
        <Button
          label="Add joules"
          variant="text"
          isSmall
          onPress={() => openJoulesSheet(event)}
        />
      )}
      {undoSec > 0 && (
        <UndoButton event={event} remainingSec={undoSec} style={styles.undo} />
      )}
    </>
  );
};

// Only the two small parts subscribe to the clock, so a tick never renders a row.
const FeedRow = entry => (
  <EventRow
    entry={entry}
    trailingText={<FeedClockTime event={entry.event} />}
    controls={<FeedControls event={entry.event} />}
  />
);

const styles = StyleSheet.create({
  // Stays in view when a tall row is cut off by a short feed.
  undo: { alignSelf: 'flex-start', marginTop: 2 },
});

// Entries are spread into props, so that an unchanged row is shallowly equal.
export default memo(FeedRow);
