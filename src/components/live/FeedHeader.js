import EarlierEventSheet from '../corrections/EarlierEventSheet';
import EventListHeader from '../events/EventListHeader';
import CausesSheet from './CausesSheet';
import HandoverSheet from './HandoverSheet';

const FeedHeader = ({ codeId }) => (
  <EventListHeader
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
