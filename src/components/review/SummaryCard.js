import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { getLogDurationMs, listCodeFlags } from '../../domain/code';
import { correctOutcome } from '../../domain/commands/codeCorrections';
import { findLastEventByType } from '../../domain/events';
import { selectClock24h, selectIsUnsaved } from '../../store/selectors';
import { capitalizeText, joinParts } from '../../utils/formatText';
import {
  formatClockTime,
  formatDateTime,
  formatDuration,
} from '../../utils/formatTime';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import StatGrid from '../common/StatGrid';
import Touchable from '../common/Touchable';
import CodeTimeSheet from '../corrections/CodeTimeSheet';
import OutcomeSheet from '../lifecycle/OutcomeSheet';
import OutcomeBadge from '../logs/OutcomeBadge';

// The header cuts a longer label short, so the card repeats it in full.
const MAX_HEADER_LABEL_LENGTH = 14;

const BoundaryButton = ({ codeId, boundary, at, utcOffsetMin }) => {
  const openDialog = useOpenDialog();
  const clock24h = useSelector(selectClock24h);
  return (
    <Touchable
      accessibilityHint={`Corrects the ${boundary} time`}
      onPress={() =>
        openDialog(<CodeTimeSheet codeId={codeId} boundary={boundary} />)
      }
      style={styles.boundary}
    >
      <AppText variant="label" maxScale={1}>
        {capitalizeText(boundary)}
      </AppText>
      <Row gap={SPACING.xs}>
        <AppText variant="title" maxScale={1.15} style={styles.boundaryTime}>
          {formatClockTime(at, utcOffsetMin, clock24h)}
        </AppText>
        <Icon name="pencil-outline" size={16} />
      </Row>
    </Touchable>
  );
};

const OutcomeButton = ({ code }) => {
  const openDialog = useOpenDialog();
  const sheet = (
    <OutcomeSheet
      title="Outcome"
      subtitle="The original stays in the record"
      codeId={code.id}
      command={correctOutcome}
      currentOutcome={code.outcome}
    />
  );
  return (
    <Touchable
      accessibilityHint="Corrects the outcome"
      onPress={() => openDialog(sheet)}
      style={styles.outcome}
    >
      <OutcomeBadge code={code} isEditable />
    </Touchable>
  );
};

const SummaryCard = ({ record: { code, events } }) => {
  const clock24h = useSelector(selectClock24h);
  const isUnsaved = useSelector(state => selectIsUnsaved(state, code.id));
  const outcomeEvent = findLastEventByType(events, 'outcome');
  const remarks = joinParts(
    [
      isUnsaved && 'Not saved yet',
      ...listCodeFlags(code, clock24h).map(capitalizeText),
      code.editedAt &&
        `Edited ${formatDateTime(code.editedAt, code.utcOffsetMin, clock24h)}`,
    ],
    '\n',
  );

  return (
    <Card isPadded>
      {code.label.length > MAX_HEADER_LABEL_LENGTH && (
        <AppText variant="title">{code.label}</AppText>
      )}
      <Row style={styles.top}>
        <View accessible>
          <AppText variant="label">Duration</AppText>
          <AppText testID="metric-duration" variant="timer" size={36}>
            {formatDuration(getLogDurationMs(code))}
          </AppText>
        </View>
        {outcomeEvent ? (
          <OutcomeButton code={code} />
        ) : (
          <OutcomeBadge code={code} />
        )}
      </Row>
      <StatGrid
        stats={[
          { label: 'Shocks', value: code.shockCount, testID: 'metric-shocks' },
          {
            label: 'Epinephrine',
            value: code.epiCount,
            testID: 'metric-epi-doses',
          },
          {
            label: 'CPR cycles',
            value: code.cprCycles,
            testID: 'metric-cpr-cycles',
          },
        ]}
      />
      {outcomeEvent && (
        <View style={styles.boundaries}>
          <Divider bold />
          <Row gap={0}>
            <BoundaryButton
              codeId={code.id}
              boundary="start"
              at={code.startedAt}
              utcOffsetMin={code.utcOffsetMin}
            />
            <BoundaryButton
              codeId={code.id}
              boundary="end"
              at={outcomeEvent.at}
              utcOffsetMin={outcomeEvent.utcOffsetMin}
            />
          </Row>
        </View>
      )}
      {remarks !== '' && <AppText variant="caption">{remarks}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexWrap: 'wrap', justifyContent: 'space-between' },
  outcome: { justifyContent: 'center' },
  boundaries: { gap: 6, marginBottom: -SPACING.sm },
  // Aligned with the columns of StatGrid.
  boundary: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: '33.3%',
    paddingRight: 10,
  },
  boundaryTime: { flexShrink: 1 },
});

export default SummaryCard;
