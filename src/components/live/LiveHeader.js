import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RADIUS, SPACING } from '../../config/theme';
import { useOpenDialog } from '../../context/DialogContext';
import { useActiveCodeField } from '../../hooks/useActiveCodeField';
import { selectClock24h } from '../../store/selectors';
import { formatShortClockTime } from '../../utils/formatTime';
import AppText from '../common/AppText';
import Button from '../common/Button';
import HeaderBar from '../common/HeaderBar';
import Icon from '../common/Icon';
import Row from '../common/Row';
import StackedButton from '../common/StackedButton';
import Touchable from '../common/Touchable';
import CodeTimeSheet from '../corrections/CodeTimeSheet';
import DiscardSheet from '../lifecycle/DiscardSheet';
import EndCodeSheet from '../lifecycle/EndCodeSheet';
import MetronomeToggle from '../metronome/MetronomeToggle';
import TimeSinceText from './TimeSinceText';

const LiveHeader = ({ codeId, sizes }) => {
  const startedAt = useActiveCodeField('startedAt');
  const utcOffsetMin = useActiveCodeField('utcOffsetMin');
  const openDialog = useOpenDialog();
  const clock24h = useSelector(selectClock24h);

  return (
    <HeaderBar>
      <Row gap={6} style={[styles.row, { paddingBottom: sizes.headerPadding }]}>
        <StackedButton
          icon="close"
          label="Dismiss"
          color="headerSubtitle"
          onPress={() => openDialog(<DiscardSheet codeId={codeId} />)}
          style={styles.dismiss}
        />
        <Touchable
          accessibilityHint="Corrects the start time"
          onPress={() =>
            openDialog(<CodeTimeSheet codeId={codeId} boundary="start" />)
          }
          style={styles.clock}
        >
          <TimeSinceText
            testID="elapsed-time"
            field="startedAt"
            color="onHeader"
            size={sizes.elapsedFontSize}
          />
          <Row gap={SPACING.xs}>
            <AppText
              variant="caption"
              size={sizes.actionFontSize}
              maxScale={1}
              color="headerSubtitle"
              numberOfLines={1}
            >
              {`Started ${formatShortClockTime(startedAt, utcOffsetMin, clock24h)}`}
            </AppText>
            <Icon name="pencil-outline" size={14} color="headerSubtitle" />
          </Row>
        </Touchable>
        <MetronomeToggle />
        <Button
          label="End code"
          variant="header"
          isSmall
          onPress={() => openDialog(<EndCodeSheet codeId={codeId} />)}
        />
      </Row>
    </HeaderBar>
  );
};

const styles = StyleSheet.create({
  row: { paddingLeft: 6, paddingRight: SPACING.md },
  dismiss: { width: 52 },
  clock: { flex: 1, paddingLeft: 2, borderRadius: RADIUS.control / 2 },
});

export default LiveHeader;
