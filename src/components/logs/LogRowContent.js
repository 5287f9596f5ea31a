import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { getLogDurationMs } from '../../domain/code';
import { selectClock24h, selectIsUnsaved } from '../../store/selectors';
import { formatCount, joinParts } from '../../utils/formatText';
import {
  formatDuration,
  formatInOffset,
  formatShortClockTime,
} from '../../utils/formatTime';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';
import OutcomeBadge from './OutcomeBadge';

const IconStat = ({ icon, color, text }) => (
  <Row gap={SPACING.xs}>
    <Icon name={icon} size={18} color={color} />
    <AppText size={15}>{text}</AppText>
  </Row>
);

const LogRowContent = ({ code }) => {
  const clock24h = useSelector(selectClock24h);
  const isUnsaved = useSelector(state => selectIsUnsaved(state, code.id));
  const { startedAt, utcOffsetMin } = code;
  const date = formatInOffset(startedAt, utcOffsetMin, 'ddd D MMM');
  const time = formatShortClockTime(startedAt, utcOffsetMin, clock24h);
  const description = joinParts(
    [isUnsaved && 'Not saved yet', code.isPractice && 'Practice', code.label],
    ' · ',
  );

  return (
    <>
      <Row>
        <AppText variant="title" maxScale={1.15} style={styles.title}>
          {`${date}, ${time}`}
        </AppText>
        <OutcomeBadge code={code} />
      </Row>
      {description !== '' && (
        <AppText variant="secondary" numberOfLines={2}>
          {description}
        </AppText>
      )}
      <View style={styles.stats}>
        <IconStat
          icon="timer-outline"
          color="secondaryText"
          text={formatDuration(getLogDurationMs(code))}
        />
        <IconStat
          icon="flash"
          color="shock"
          text={formatCount(code.shockCount, 'shock')}
        />
        <IconStat
          icon="needle"
          color="medication"
          text={`${code.epiCount} epi`}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    marginTop: 6,
  },
});

export default LogRowContent;
