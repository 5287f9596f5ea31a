import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { findLastEventByType } from '../../domain/events';
import { useLiveValue } from '../../hooks/useLiveValue';
import { useLogEvent } from '../../hooks/useLogEvent';
import { selectVisibleItems } from '../../store/selectors';
import Chip from '../common/Chip';
import Row from '../common/Row';
import PickerSheet from '../pickers/PickerSheet';

const CHIP_COUNT = 4;
// Above this many characters in all, the names no longer fit on one line each.
const MAX_TOTAL_NAME_LENGTH = 20;
const SHORT_NAME_PROPS = { numberOfLines: 1 };
const LONG_NAME_PROPS = { numberOfLines: 2, size: 12 };

const RhythmChip = memo(function RhythmChip({
  name,
  isSelected,
  hasLongNames,
  height,
}) {
  const logDraft = useLogEvent();
  return (
    <Chip
      label={name}
      labelProps={hasLongNames ? LONG_NAME_PROPS : SHORT_NAME_PROPS}
      isSelected={isSelected}
      onPress={() => logDraft({ type: 'rhythm', label: name })}
      style={[
        styles.chip,
        styles.rhythmChip,
        hasLongNames && styles.longNameChip,
        { height },
      ]}
    />
  );
});

const PickerChip = memo(function PickerChip({ height }) {
  const openDialog = useOpenDialog();
  return (
    <Chip
      label="Rhythm"
      trailingIcon="chevron-down"
      onPress={() => openDialog(<PickerSheet kind="rhythm" />)}
      style={[styles.chip, { height }]}
    />
  );
});

const RhythmRow = ({ sizes }) => {
  const latestRhythm = useLiveValue(
    ({ events }) => findLastEventByType(events, 'rhythm')?.label,
  );
  const names = useSelector(state => selectVisibleItems(state, 'rhythm'))
    .slice(0, CHIP_COUNT)
    .map(item => item.name);
  const hasLongNames = names.join('').length > MAX_TOTAL_NAME_LENGTH;

  return (
    <Row gap={sizes.gap - 2}>
      {names.map(name => (
        <RhythmChip
          key={name}
          name={name}
          isSelected={name === latestRhythm}
          hasLongNames={hasLongNames}
          height={sizes.chipHeight}
        />
      ))}
      <PickerChip height={sizes.chipHeight} />
    </Row>
  );
};

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 6 },
  rhythmChip: { flexShrink: 1 },
  longNameChip: { paddingHorizontal: 2, borderRadius: RADIUS.control },
});

export default RhythmRow;
