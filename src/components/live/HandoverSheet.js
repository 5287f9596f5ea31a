import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EVENT_APPEARANCE } from '../../config/eventAppearance';
import { SPACING } from '../../config/theme';
import { listHandoverRows } from '../../domain/handover';
import { computeMetrics, getCprFractionPercent } from '../../domain/metrics';
import { getTimeSinceMs } from '../../domain/timers';
import { useClockValue } from '../../hooks/useClockValue';
import { useRecord } from '../../hooks/useRecord';
import { selectClock24h } from '../../store/selectors';
import { formatOptional, formatPercent } from '../../utils/formatText';
import { formatDuration, formatShortClockTime } from '../../utils/formatTime';
import AppText from '../common/AppText';
import DividedList from '../common/DividedList';
import Icon from '../common/Icon';
import Row from '../common/Row';
import StatGrid from '../common/StatGrid';
import TitledText from '../common/TitledText';
import Sheet from '../dialogs/Sheet';

const TimeAgo = ({ at }) => {
  const elapsedMs = useClockValue(nowMs => getTimeSinceMs(at, nowMs));
  return `${formatDuration(elapsedMs)} ago`;
};

const HandoverStats = ({ record }) => {
  const fractionPercent = useClockValue(nowMs =>
    getCprFractionPercent(record.events, nowMs),
  );
  const metrics = computeMetrics(record);
  return (
    <StatGrid
      stats={[
        { label: 'First rhythm', value: formatOptional(metrics.firstRhythm) },
        { label: 'Latest rhythm', value: formatOptional(metrics.latestRhythm) },
        {
          label: 'CPR fraction',
          value: formatOptional(fractionPercent, formatPercent),
        },
      ]}
    />
  );
};

const HandoverSheet = ({ codeId }) => {
  const record = useRecord(codeId);
  const clock24h = useSelector(selectClock24h);
  const { startedAt, utcOffsetMin } = record.code;
  const rows = listHandoverRows(record.events, clock24h);
  const subtitle = (
    <>
      {`Started ${formatShortClockTime(startedAt, utcOffsetMin, clock24h)} · `}
      <TimeAgo at={startedAt} />
    </>
  );

  return (
    <Sheet title="Summary" subtitle={subtitle}>
      <HandoverStats record={record} />
      {rows.length === 0 && (
        <AppText variant="secondary">
          No shocks, medications or interventions are logged yet.
        </AppText>
      )}
      <DividedList>
        {rows.map(({ title, description, lastEvent }) => {
          const { icon, color } = EVENT_APPEARANCE[lastEvent.type];
          return (
            <Row key={lastEvent.id} accessible style={styles.row}>
              <Icon name={icon} size={24} color={color} />
              <TitledText
                title={title}
                titleProps={{ size: 18 }}
                description={description}
              />
              <AppText variant="title">
                <TimeAgo at={lastEvent.at} />
              </AppText>
            </Row>
          );
        })}
      </DividedList>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

export default HandoverSheet;
