import { useContext } from 'react';

import { FeedContext } from '../../context/FeedContext';
import EarlierEventSheet from '../corrections/EarlierEventSheet';
import EventListHeader, { EventListTitle } from '../events/EventListHeader';
import CausesSheet from '../live/CausesSheet';
import HandoverSheet from '../live/HandoverSheet';
import HeaderUndoButton from './HeaderUndoButton';

const FeedTitle = () => {
  const { headerUndoEvent } = useContext(FeedContext);
  return headerUndoEvent ? (
    <HeaderUndoButton key={headerUndoEvent.id} event={headerUndoEvent} />
  ) : (
    <EventListTitle />
  );
};

const FeedHeader = ({ codeId }) => (
  <EventListHeader
    title={<FeedTitle />}
    actions={[
      {
        label: 'Earlier',
        icon: 'history',
        dialog: <EarlierEventSheet codeId={codeId} />,
      },
      {
        label: 'Causes',
        icon: 'format-list-checks',
        dialog: <CausesSheet codeId={codeId} />,
      },
      {
        label: 'Summary',
        icon: 'text-box-outline',
        dialog: <HandoverSheet codeId={codeId} />,
      },
    ]}
  />
);

export default FeedHeader;
