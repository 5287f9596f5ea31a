import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatInOffset } from '../../utils/formatTime';
import AppText from '../common/AppText';
import LogRow from './LogRow';

const formatStartMonth = code =>
  formatInOffset(code.startedAt, code.utcOffsetMin, 'MMMM YYYY');

const LogList = ({ codes }) => {
  // Each row compares itself with its predecessor, so grouping costs nothing off screen.
  const renderCode = ({ item: code, index }) => (
    <>
      {(index === 0 ||
        formatStartMonth(codes[index - 1]) !== formatStartMonth(code)) && (
        <AppText role="heading" variant="label" style={styles.month}>
          {formatStartMonth(code)}
        </AppText>
      )}
      <LogRow code={code} />
    </>
  );

  return (
    <FlatList
      data={codes}
      renderItem={renderCode}
      initialNumToRender={7}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  month: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});

export default memo(LogList);
