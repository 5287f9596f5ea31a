import { StyleSheet, View } from 'react-native';

import { EVENT_APPEARANCE } from '../../config/eventAppearance';
import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { isUserEvent } from '../../domain/events';
import { listEntryFlags } from '../../domain/logEntries';
import { useFillStyle } from '../../hooks/useFillStyle';
import { capitalizeText, joinParts } from '../../utils/formatText';
import { formatDuration, formatSeconds } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import CodeTimeSheet from '../corrections/CodeTimeSheet';
import CorrectEventSheet from '../corrections/CorrectEventSheet';

export const MIN_ROW_HEIGHT = 52;
const MAX_INLINE_DETAIL_LENGTH = 12;

const EventDescription = ({ entry, pauseMs, isUnsaved, clock24h }) => {
  const { event } = entry;
  const detail = joinParts(
    [pauseMs !== null && formatSeconds(pauseMs), event.detail],
    ' · ',
  );
  const isDetailInline = detail.length <= MAX_INLINE_DETAIL_LENGTH;
  const flags = listEntryFlags(entry, clock24h).map(capitalizeText);

  return (
    <View style={styles.description}>
      <AppText
        weight={EVENT_APPEARANCE[event.type].isRoutine ? 'regular' : 'semiBold'}
        style={styles.label}
      >
        {event.label}
      </AppText>
      {detail !== '' && (
        <AppText variant="secondary" style={!isDetailInline && styles.line}>
          {detail}
        </AppText>
      )}
      {flags.concat(isUnsaved ? ['Not saved yet'] : []).map(flag => (
        <AppText key={flag} variant="caption" size={12} style={styles.line}>
          {flag}
        </AppText>
      ))}
    </View>
  );
};

/** One log entry. Pressing it corrects the event. `controls` are buttons beside it. */
const EventRow = ({
  entry,
  trailingText,
  controls,
  isReadOnly = false,
  ...descriptionProps
}) => {
  const fillStyle = useFillStyle('surface', 'divider');
  const openDialog = useOpenDialog();
  const { event } = entry;
  const { icon, color } = EVENT_APPEARANCE[event.type];

  const openCorrection = () =>
    openDialog(
      event.type === 'outcome' ? (
        <CodeTimeSheet codeId={event.codeId} boundary="end" />
      ) : (
        <CorrectEventSheet entry={entry} />
      ),
    );

  const content = (
    <>
      <AppText variant="control" color="secondaryText" maxScale={1.1}>
        {formatDuration(event.offsetMs)}
      </AppText>
      <Icon name={icon} color={color} />
      <EventDescription entry={entry} {...descriptionProps} />
      {trailingText}
    </>
  );

  return (
    <View testID="event-row" style={[styles.row, fillStyle]}>
      {isUserEvent(event) && !isReadOnly ? (
        <Touchable
          accessibilityHint="Corrects this event"
          onPress={openCorrection}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {controls}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_ROW_HEIGHT,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  description: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  label: { maxWidth: '100%' },
  line: { width: '100%' },
});

export default EventRow;
