import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import EventFeed from '../../components/feed/EventFeed';
import ActionRow from '../../components/live/ActionRow';
import CprCard from '../../components/live/CprCard';
import EpiCard from '../../components/live/EpiCard';
import LiveHeader from '../../components/live/LiveHeader';
import LiveNotices from '../../components/live/LiveNotices';
import RhythmRow from '../../components/live/RhythmRow';
import ShockCard from '../../components/live/ShockCard';
import { SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { useServices } from '../../context/ServicesContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** Only the layout. Each part selects its own data, so a tap renders just what changed. */
const LiveScreen = ({ codeId }) => {
  const { colors } = useTheme();
  const { screenWakeLock } = useServices();
  const { isWide, sizes } = useWindowLayout();
  const { gap } = sizes;

  useFocusEffect(
    useCallback(() => {
      screenWakeLock.acquireLock();
      return () => screenWakeLock.releaseLock();
    }, [screenWakeLock]),
  );

  return (
    <MaxTextScaleContext value={sizes.maxTextScale}>
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <LiveHeader codeId={codeId} sizes={sizes} />
        <View
          style={[
            styles.body,
            isWide && styles.row,
            { gap, paddingVertical: gap },
          ]}
        >
          <View style={[isWide && styles.fill, { gap }]}>
            <CprCard sizes={sizes} />
            <View style={[!sizes.isStacked && styles.row, { gap }]}>
              <ShockCard codeId={codeId} sizes={sizes} />
              <EpiCard codeId={codeId} sizes={sizes} />
            </View>
            <RhythmRow sizes={sizes} />
            <ActionRow codeId={codeId} sizes={sizes} />
          </View>
          <View style={[isWide ? styles.wideFeed : styles.fill, { gap }]}>
            <EventFeed codeId={codeId} />
            <LiveNotices sizes={sizes} />
          </View>
        </View>
      </View>
    </MaxTextScaleContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, paddingHorizontal: SPACING.md, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  // Not flex: Yoga, unlike CSS, adds an item's share of the free space to its minWidth.
  wideFeed: { width: '46%', minWidth: 336 },
});

export default LiveScreen;
