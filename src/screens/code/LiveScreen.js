import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Row from '../../components/common/Row';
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
            isWide && styles.wideBody,
            { gap, paddingVertical: gap },
          ]}
        >
          <View style={[isWide && styles.wideControls, { gap }]}>
            <CprCard sizes={sizes} />
            <Row gap={gap}>
              <ShockCard codeId={codeId} sizes={sizes} />
              <EpiCard codeId={codeId} sizes={sizes} />
            </Row>
            <RhythmRow sizes={sizes} />
            <ActionRow codeId={codeId} sizes={sizes} />
          </View>
          <View style={[styles.fill, { gap }]}>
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
  wideBody: { flexDirection: 'row' },
  wideControls: { width: '54%', minWidth: 404 },
});

export default LiveScreen;
