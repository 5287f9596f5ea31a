import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Row from '../../components/common/Row';
import ActionRow from '../../components/live/ActionRow';
import CprCard from '../../components/live/CprCard';
import EpiCard from '../../components/live/EpiCard';
import EventFeed from '../../components/live/EventFeed';
import LiveHeader from '../../components/live/LiveHeader';
import LiveNotices from '../../components/live/LiveNotices';
import RhythmRow from '../../components/live/RhythmRow';
import ShockCard from '../../components/live/ShockCard';
import { SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { useServices } from '../../context/ServicesContext';
import { findLastEventByType } from '../../domain/events';
import { replayEvents } from '../../domain/replay';
import { useWindowLayout } from '../../hooks/useWindowLayout';

const LiveScreen = ({ record }) => {
  const { colors } = useTheme();
  const { screenWakeLock } = useServices();
  const { isWide, sizes } = useWindowLayout();
  const { code, events } = record;
  const { gap } = sizes;
  const isRosc = replayEvents(events).phase === 'rosc';

  useFocusEffect(
    useCallback(() => {
      screenWakeLock.acquireLock();
      return () => screenWakeLock.releaseLock();
    }, [screenWakeLock]),
  );

  return (
    <MaxTextScaleContext value={sizes.maxTextScale}>
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <LiveHeader
          codeId={code.id}
          startedAt={code.startedAt}
          utcOffsetMin={code.utcOffsetMin}
          isRosc={isRosc}
          sizes={sizes}
        />
        <View
          style={[
            styles.body,
            isWide && styles.wideBody,
            { gap, paddingVertical: gap },
          ]}
        >
          <View style={[isWide && styles.wideControls, { gap }]}>
            <CprCard record={record} sizes={sizes} />
            <Row gap={gap}>
              <ShockCard
                codeId={code.id}
                shockCount={code.shockCount}
                lastShockAt={code.lastShockAt}
                sizes={sizes}
              />
              <EpiCard record={record} sizes={sizes} />
            </Row>
            <RhythmRow
              latestRhythm={findLastEventByType(events, 'rhythm')?.label}
              sizes={sizes}
            />
            <ActionRow codeId={code.id} isRosc={isRosc} sizes={sizes} />
          </View>
          <View style={[styles.fill, { gap }]}>
            <EventFeed record={record} />
            <LiveNotices record={record} sizes={sizes} />
          </View>
        </View>
      </View>
    </MaxTextScaleContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, paddingHorizontal: SPACING.md, overflow: 'hidden' },
  wideBody: { flexDirection: 'row' },
  wideControls: { width: '54%', minWidth: 404 },
});

export default LiveScreen;
