import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { SPACING } from '../../config/theme';

// Layout sizes are rounded to physical pixels.
const OVERFLOW_TOLERANCE = 2;

/** The scrolling part of a sheet. If it overflows, a divider separates it from the footer. */
const SheetBody = ({ ref, hasFooter, contentStyle, children }) => {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;

  return (
    <>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      {hasFooter && isScrollable && <Divider bold />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});

export default SheetBody;
