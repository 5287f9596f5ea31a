import { buildRecord } from '../../../../test/builders';
import {
  LONG_CODE_STEPS,
  REARREST_STEPS,
  REFERENCE_STEPS,
} from '../../../../test/scenarios';
import { describeTimeline, layoutTimeline } from '../layoutTimeline';

const WIDTH = 310;

test('positions a ROSC period in proportion to its times', () => {
  const { roscBands } = layoutTimeline(buildRecord(REARREST_STEPS), WIDTH);

  expect(roscBands).toMatchObject([{ x: 120, width: 100 }]);
});

test('labels a 30-second code in seconds', () => {
  const { ticks, laneLabels } = layoutTimeline(
    buildRecord([[30, 'end', { outcome: 'rosc' }]]),
    WIDTH,
  );

  expect(
    [laneLabels.at(-1), ...ticks.map(tick => tick.label)]
      .map(label => label.text)
      .join(' '),
  ).toBe('Seconds 0 5 10 15 20 25 30');
});

describe('a 90-minute code', () => {
  const { markers } = layoutTimeline(buildRecord(LONG_CODE_STEPS), WIDTH);

  test('has a marker for each of its 92 shocks, doses and rhythms', () => {
    expect(markers.flatMap(marker => marker.events)).toHaveLength(92);
  });

  test('has no overlapping markers', () => {
    const overlappingMarkers = markers.filter(marker =>
      markers.some(
        other =>
          other !== marker &&
          other.y === marker.y &&
          other.left <= marker.left &&
          marker.left < other.left + other.width,
      ),
    );

    expect(overlappingMarkers).toEqual([]);
  });
});

test('keeps every marker inside the chart after the clock moved backward', () => {
  const record = buildRecord([
    [300, 'shock'],
    [-600, 'epi'],
    [-500, 'end', { outcome: 'rosc' }],
  ]);

  expect(layoutTimeline(record, WIDTH).markers.map(marker => marker.x)).toEqual(
    [60, 300],
  );
});

test('describes the chart in words', () => {
  expect(describeTimeline(buildRecord(REFERENCE_STEPS))).toBe(
    'Timeline of 11:20: 4 CPR periods, 3 pauses, 3 shocks, 3 drug doses, 4 rhythms, 1 ROSC period.',
  );
});
