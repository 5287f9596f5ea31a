import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Rect, Text } from 'react-native-svg';

import { EVENT_APPEARANCE } from '../../config/eventAppearance';
import { FONT_FAMILIES } from '../../config/theme';
import { MARKER_SIZE } from '../../domain/timeline/markers';
import Icon from '../common/Icon';

const BASELINE_OFFSET = 4;

const ChartText = ({ label: { text, x, y }, fill, textAnchor = 'middle' }) => (
  <Text
    x={x}
    y={y + BASELINE_OFFSET}
    fill={fill}
    textAnchor={textAnchor}
    fontFamily={FONT_FAMILIES.semiBold}
    fontSize={12}
  >
    {text}
  </Text>
);

const Marker = ({ marker, isSelected }) => {
  const { colors } = useTheme();
  const isRhythm = marker.type === 'rhythm';
  return (
    <>
      <Rect
        x={marker.left}
        y={marker.y - MARKER_SIZE / 2}
        width={marker.width}
        height={MARKER_SIZE}
        rx={MARKER_SIZE / 2}
        fill={
          isRhythm
            ? colors.neutralContainer
            : colors[EVENT_APPEARANCE[marker.type].color]
        }
        stroke={colors.primary}
        strokeWidth={isSelected ? 3 : 0}
      />
      {marker.text !== null && (
        <ChartText
          label={marker}
          fill={isRhythm ? colors.text : colors.onPrimary}
        />
      )}
    </>
  );
};

/** Draws a `layout` from `layoutTimeline`. */
const TimelineChart = ({ layout, selectedMarker }) => {
  const { colors } = useTheme();
  const renderBars = (bars, fill, radius) =>
    bars.map((bar, index) => (
      <Rect
        key={index}
        {...bar}
        rx={Math.min(radius, bar.width / 4)}
        fill={fill}
      />
    ));

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width={layout.width} height={layout.height}>
        {layout.ticks.map(({ x, label }) => (
          <Fragment key={label.text}>
            <Line
              x1={x}
              x2={x}
              y2={layout.plotHeight}
              stroke={colors.divider}
            />
            <ChartText label={label} fill={colors.secondaryText} />
          </Fragment>
        ))}
        {renderBars(layout.roscBands, colors.primaryContainer, 6)}
        {layout.roscLabels.map(label => (
          <ChartText key={label.x} label={label} fill={colors.primary} />
        ))}
        {layout.laneLabels.map(label => (
          <ChartText
            key={label.text}
            label={label}
            fill={colors.secondaryText}
            textAnchor="start"
          />
        ))}
        {renderBars(layout.cprBars, colors.primary, 3)}
        {renderBars(layout.longPauseBars, colors.warning, 0)}
        {layout.markers.map(marker => (
          <Marker
            key={marker.id}
            marker={marker}
            isSelected={marker === selectedMarker}
          />
        ))}
      </Svg>
      {layout.markers
        .filter(marker => marker.text === null)
        .map(({ id, type, left, y }) => (
          <View
            key={id}
            style={[styles.markerIcon, { left, top: y - MARKER_SIZE / 2 }]}
          >
            <Icon
              name={EVENT_APPEARANCE[type].icon}
              size={14}
              color="onPrimary"
            />
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Touch coordinates are then relative to the parent, which handles them.
  chart: { pointerEvents: 'none' },
  markerIcon: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  },
});

export default TimelineChart;
