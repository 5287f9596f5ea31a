import { SECOND_MS } from '../../constants/time';
import { formatCount } from '../../utils/formatText';
import { formatDuration } from '../../utils/formatTime';
import { getLogDurationMs, getLogEndMs } from '../code';
import { isLongPause, replayEvents } from '../replay';
import { getTimeAxis } from './axis';
import { layoutMarkers, MARKER_SIZE } from './markers';

const LABEL_WIDTH = 50;
const AXIS_LEFT = LABEL_WIDTH + MARKER_SIZE / 2;
const AXIS_RIGHT_MARGIN = MARKER_SIZE / 2;
const LANE_HEIGHT = 28;
const BAR_HEIGHT = 18;
const TICK_LABEL_HEIGHT = 22;
const MIN_ROSC_LABEL_WIDTH = 38;
const MIN_BAR_WIDTH = 1;

const LANES = [
  { label: 'CPR', eventTypes: [] },
  { label: 'Shocks', eventTypes: ['shock'], noun: 'shock' },
  { label: 'Drugs', eventTypes: ['epi', 'medication'], noun: 'drug dose' },
  { label: 'Rhythm', eventTypes: ['rhythm'], noun: 'rhythm' },
].map((lane, index) => ({ ...lane, y: (index + 0.5) * LANE_HEIGHT }));

const PLOT_HEIGHT = LANES.length * LANE_HEIGHT;
const TICK_LABEL_Y = PLOT_HEIGHT + TICK_LABEL_HEIGHT / 2;

/** Includes the period that is still open in an unfinished log. */
const listPeriods = ({ code, events }) => {
  const state = replayEvents(events);
  const listOpenPeriods = phase =>
    state.phase === phase
      ? [{ startMs: state.phaseStartMs, endMs: getLogEndMs(code) }]
      : [];
  return {
    cprSegments: [...state.cprSegments, ...listOpenPeriods('running')],
    roscPeriods: [...state.roscPeriods, ...listOpenPeriods('rosc')],
    pauses: state.pauses,
  };
};

const listLaneEvents = (events, lane) =>
  events
    .filter(event => !event.voided && lane.eventTypes.includes(event.type))
    .sort((left, right) => left.offsetMs - right.offsetMs);

/** Returns the text alternative of the timeline. */
export const describeTimeline = record => {
  const { cprSegments, pauses, roscPeriods } = listPeriods(record);
  const counts = [
    formatCount(cprSegments.length, 'CPR period'),
    formatCount(pauses.length, 'pause'),
    ...LANES.filter(lane => lane.noun).map(lane =>
      formatCount(listLaneEvents(record.events, lane).length, lane.noun),
    ),
    formatCount(roscPeriods.length, 'ROSC period'),
  ];
  return `Timeline of ${formatDuration(getLogDurationMs(record.code))}: ${counts.join(', ')}.`;
};

/** Returns the geometry that the screen and the PDF draw, for a chart of `width`. */
export const layoutTimeline = (record, width) => {
  const codeStartMs = Date.parse(record.code.startedAt);
  // After a backward clock change an event can lie beyond the end.
  const durationMs = LANES.reduce(
    (maxMs, lane) =>
      Math.max(
        maxMs,
        listLaneEvents(record.events, lane).at(-1)?.offsetMs ?? 0,
      ),
    Math.max(SECOND_MS, getLogDurationMs(record.code)),
  );
  const axisWidth = width - AXIS_LEFT - AXIS_RIGHT_MARGIN;
  const axis = getTimeAxis(durationMs, axisWidth);
  const getX = offsetMs =>
    AXIS_LEFT + axisWidth * Math.min(1, Math.max(0, offsetMs / durationMs));

  const createBar = ({ startMs, endMs }) => {
    const x = getX(startMs - codeStartMs);
    return {
      x,
      y: (LANE_HEIGHT - BAR_HEIGHT) / 2,
      width: Math.max(MIN_BAR_WIDTH, getX(endMs - codeStartMs) - x),
      height: BAR_HEIGHT,
    };
  };

  const { cprSegments, pauses, roscPeriods } = listPeriods(record);
  const roscBands = roscPeriods.map(period => ({
    ...createBar(period),
    y: 0,
    height: PLOT_HEIGHT,
  }));
  return {
    width,
    height: PLOT_HEIGHT + TICK_LABEL_HEIGHT,
    plotHeight: PLOT_HEIGHT,
    laneLabels: [...LANES, { label: axis.unit, y: TICK_LABEL_Y }].map(
      ({ label, y }) => ({ text: label, x: 0, y }),
    ),
    ticks: axis.ticks.map(({ offsetMs, label }) => ({
      x: getX(offsetMs),
      label: {
        text: label,
        x: getX(offsetMs),
        y: TICK_LABEL_Y,
      },
    })),
    cprBars: cprSegments.map(createBar),
    longPauseBars: pauses.filter(isLongPause).map(createBar),
    roscBands,
    roscLabels: roscBands
      .filter(band => band.width >= MIN_ROSC_LABEL_WIDTH)
      .map(band => ({
        text: 'ROSC',
        x: band.x + band.width / 2,
        y: LANES[0].y,
      })),
    markers: LANES.flatMap(lane =>
      layoutMarkers(listLaneEvents(record.events, lane), {
        getX,
        y: lane.y,
        maxX: width,
      }),
    ).sort((left, right) => left.events[0].offsetMs - right.events[0].offsetMs),
  };
};
