import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { CARD_SHADOW, RADIUS, SPACING } from '../../config/theme';
import { useIsForeground } from '../../hooks/useIsForeground';
import { selectClock24h, selectSavedCodes } from '../../store/selectors';
import { formatCount } from '../../utils/formatText';
import {
  formatRelativeDate,
  formatShortClockTime,
} from '../../utils/formatTime';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';
import TitledText from '../common/TitledText';
import Touchable from '../common/Touchable';

const STATUS_DESCRIPTIONS = {
  loading: 'Loading…',
  failed: 'Could not be read',
};

const describeLastCode = (code, clock24h, nowMs) => {
  if (code === undefined) {
    return 'Each code you end is kept here';
  }
  const date = formatRelativeDate(code.startedAt, code.utcOffsetMin, nowMs);
  return `Last: ${date}, ${formatShortClockTime(code.startedAt, code.utcOffsetMin, clock24h)}`;
};

const SavedCodesCard = () => {
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const status = useSelector(state => state.logs.status);
  const codes = useSelector(selectSavedCodes);
  const clock24h = useSelector(selectClock24h);
  // The idle screen runs no timer, so "today" is refreshed when it comes into view.
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      if (isForeground) {
        setNowMs(Date.now());
      }
    }, [isForeground]),
  );

  return (
    <Touchable
      background="surface"
      onPress={() =>
        navigation.navigate('Logs', { screen: 'LogList', pop: true })
      }
      style={styles.card}
    >
      <IconTile icon="clipboard-text-clock-outline" />
      <TitledText
        title={
          status === 'ready'
            ? formatCount(codes.length, 'saved code')
            : 'Saved codes'
        }
        description={
          STATUS_DESCRIPTIONS[status] ??
          describeLastCode(codes[0], clock24h, nowMs)
        }
      />
      <Icon name="chevron-right" size={24} color="secondaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
});

export default SavedCodesCard;
