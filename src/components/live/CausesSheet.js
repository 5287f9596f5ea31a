import { StyleSheet } from 'react-native';

import {
  CAUSE_STATUSES,
  REVERSIBLE_CAUSES,
} from '../../constants/reversibleCauses';
import { filterEventsByType } from '../../domain/events';
import { useLogEvent } from '../../hooks/useLogEvent';
import { useRecord } from '../../hooks/useRecord';
import { formatDuration } from '../../utils/formatTime';
import Chip from '../common/Chip';
import DividedList from '../common/DividedList';
import Row from '../common/Row';
import TitledText from '../common/TitledText';
import Sheet from '../dialogs/Sheet';

const CausesSheet = ({ codeId }) => {
  const logDraft = useLogEvent();
  const causeEvents = filterEventsByType(
    useRecord(codeId).events,
    'reversible_cause',
  );

  const renderCause = cause => {
    const event = causeEvents.findLast(({ label }) => label === cause);
    return (
      <Row key={cause} gap={6} style={styles.row}>
        <TitledText
          title={cause}
          titleProps={{ variant: 'control' }}
          description={
            event && `${event.detail} at ${formatDuration(event.offsetMs)}`
          }
        />
        {CAUSE_STATUSES.map(status => (
          <Chip
            key={status}
            label={status}
            accessibleName={`${cause}: ${status}`}
            isSelected={status === event?.detail}
            onPress={() =>
              logDraft({
                type: 'reversible_cause',
                label: cause,
                detail: status,
              })
            }
            style={styles.chip}
          />
        ))}
      </Row>
    );
  };

  return (
    <Sheet
      title="Reversible causes"
      subtitle="H’s and T’s. Each tap is logged."
      maxTextScale={1.15}
    >
      <DividedList>{REVERSIBLE_CAUSES.map(renderCause)}</DividedList>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  chip: { paddingHorizontal: 10 },
});

export default CausesSheet;
