import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../config/theme';
import { MaxTextScaleContext } from '../../context/MaxTextScaleContext';
import { useFillStyle } from '../../hooks/useFillStyle';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import Notice from './Notice';

// Keeps the message on one line, which leaves a short feed room for other notices.
const MAX_COMPACT_TEXT_SCALE = 0.95;
const MAX_TEXT_SCALE = 1.1;

const SaveFailureNotice = ({ isCodeTab }) => {
  const fillStyle = useFillStyle('background');
  const isCompact = useWindowLayout().isCompact && isCodeTab;
  const isWriteFailing = useSelector(state => state.storage.isWriteFailing);

  return isWriteFailing ? (
    <MaxTextScaleContext
      value={isCompact ? MAX_COMPACT_TEXT_SCALE : MAX_TEXT_SCALE}
    >
      <View
        style={[styles.container, !isCodeTab && styles.topPadding, fillStyle]}
      >
        <Notice
          message="Could not save — event kept in memory, retrying"
          style={isCompact && styles.compactNotice}
        />
      </View>
    </MaxTextScaleContext>
  ) : null;
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  topPadding: { paddingTop: SPACING.xs },
  compactNotice: { minHeight: 26 },
});

export default SaveFailureNotice;
