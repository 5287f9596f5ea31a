import { memo } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentDialog } from '../../context/DialogContext';
import { isMissingEnergy } from '../../domain/events';
import { getUndoRemainingSec } from '../../domain/undo';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveRecord } from '../../store/selectors';
import Button from '../common/Button';
import EventClockTime from '../events/EventClockTime';
import EventRow from '../events/EventRow';
import { useOpenJoulesSheet } from '../events/JoulesSheet';
import UndoButton from '../events/UndoButton';

/** Subscribes to the clock for the undo window, so that the row itself does not. */
const FeedRowControls = ({ event, isLastEntered }) => {
  const openJoulesSheet = useOpenJoulesSheet();
  const isPromptOpen = useCurrentDialog()?.eventId === event.id;
  const undoSec = useClockValue(nowMs =>
    isLastEntered && !isPromptOpen ? getUndoRemainingSec(event, nowMs) : 0,
  );

  return (
    <>
      {isMissingEnergy(event) && !isPromptOpen && (
        <Button
          label="Add joules"
          variant="text"
          isSmall
          onPress={() => openJoulesSheet(event)}
        />
      )}
      {undoSec > 0 ? (
        <UndoButton event={event} remainingSec={undoSec} />
      ) : (
        <EventClockTime event={event} />
      )}
    </>
  );
};

const FeedRow = entry => {
  const { event } = entry;
  const isLastEntered = useSelector(
    state => selectActiveRecord(state)?.code.lastEnteredEventId === event.id,
  );
  const hasControls = isLastEntered || isMissingEnergy(event);
  return (
    <EventRow
      entry={entry}
      controls={
        hasControls && (
          <FeedRowControls event={event} isLastEntered={isLastEntered} />
        )
      }
    />
  );
};

// Entries are spread into props, so that an unchanged row is shallowly equal.
export default memo(FeedRow);
