import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../test/builders';
import { parseCsv } from '../../test/parseCsv';
import {
  getButton,
  getText,
  pressButtons,
  renderApp,
  renderLogDetail,
} from '../../test/renderApp';
import {
  buildLateArrivalRecord,
  FIVE_SHOCK_STEPS,
  REARREST_STEPS,
  REFERENCE_STEPS,
} from '../../test/scenarios';

const REFERENCE_RECORD = buildRecord(REFERENCE_STEPS);

const STATS = [
  { testId: 'metric-duration', label: 'Duration', column: 'duration (s)' },
  { testId: 'metric-first-cpr', label: 'First CPR', column: 'first cpr (s)' },
  {
    testId: 'metric-first-shock',
    label: 'First shock',
    column: 'first shock (s)',
  },
  {
    testId: 'metric-first-epi',
    label: 'First epi',
    column: 'first epinephrine (s)',
  },
  {
    testId: 'metric-cpr-fraction',
    label: 'CPR fraction',
    column: 'cpr fraction (%)',
  },
  { testId: 'metric-cpr-time', label: 'CPR time', column: 'cpr time (s)' },
  {
    testId: 'metric-longest-pause',
    label: 'Longest pause',
    column: 'longest pause (s)',
  },
  { testId: 'metric-cpr-cycles', label: 'CPR cycles', column: 'cpr cycles' },
  {
    testId: 'metric-epi-intervals',
    label: 'Epinephrine intervals',
    column: 'longest epinephrine interval (s)',
  },
];

describe.each([
  [
    'reference',
    REFERENCE_RECORD,
    '11:20|00:04|00:32|02:40|94%|08:37|14 s|4|04:12',
    '680|4|32|160|94|517|14|4|252',
  ],
  [
    'five-shock',
    buildRecord(FIVE_SHOCK_STEPS),
    '18:30|00:00|02:01|–|93%|17:08|41 s|8|–',
    '1110|0|121||93|1028|41|8|',
  ],
  [
    'late-arrival',
    buildLateArrivalRecord(),
    '20:25|00:32|11:25|10:02|100%|19:53|–|9|–',
    '1225|32|685|602|100|1193||9|',
  ],
  [
    're-arrest',
    buildRecord(REARREST_STEPS),
    '12:00|00:00|–|01:00|95%|06:40|20 s|2|–',
    '720|0||60|95|400|20|2|',
  ],
])(
  'the stats of the %s code',
  (_name, record, expectedTexts, expectedCells) => {
    const exportContent = async (...buttonNames) => {
      const { files } = await renderLogDetail(record);
      await pressButtons(...buttonNames);
      return files.shared[0].content;
    };
    const joinStats = getValue => STATS.map(getValue).join('|');

    test('on screen', async () => {
      await renderLogDetail(record);

      expect(joinStats(({ testId }) => getText(testId))).toBe(expectedTexts);
    });

    test('in the TXT', async () => {
      const text = await exportContent('Export TXT');

      expect(joinStats(({ label }) => text.match(`\n${label}: (.*)`)[1])).toBe(
        expectedTexts,
      );
    });

    test('in the PDF', async () => {
      const html = await exportContent('Export PDF');

      expect(
        joinStats(({ label }) => html.match(`>${label}</span><b>(.*?)<`)[1]),
      ).toBe(expectedTexts);
    });

    test('in the list', async () => {
      const [row] = parseCsv(await exportContent('Back', 'Export list'));

      expect(joinStats(({ column }) => row[column])).toBe(expectedCells);
    });
  },
);

test('a tap near a timeline marker shows its event', async () => {
  await renderLogDetail(REFERENCE_RECORD);

  fireEvent(screen.getByTestId('timeline'), 'responderRelease', {
    nativeEvent: { locationX: 80, locationY: 40 },
  });

  expect(getText('timeline-selection')).toBe('00:32 Shock 200 J');
});

describe('an export', () => {
  test.each([
    ['isSharingRefused', 'Sharing not available on this device.'],
    [
      'isDiskFull',
      'Could not write the file. Free some storage and try again.',
    ],
  ])('with %s shows %j', async (failureName, expectedMessage) => {
    const { files } = await renderLogDetail(REFERENCE_RECORD);
    files[failureName] = true;

    await pressButtons('Export CSV');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('disables the other exports while it is busy', async () => {
    const { pdfRenderer } = await renderLogDetail(REFERENCE_RECORD);
    pdfRenderer.renderPdf = () => new Promise(() => {});

    await pressButtons('Export PDF');

    expect(getButton('PDF')).toBeBusy();
    expect(getButton('Export CSV')).toBeDisabled();
  });

  test('is removed from the cache with its log', async () => {
    const { files } = await renderLogDetail(REFERENCE_RECORD);

    await pressButtons('Export CSV', 'Delete', 'Delete');

    expect([...files.contents.keys()]).toEqual(['metronome/click_110.wav']);
  });

  test('is removed from the cache at launch', async () => {
    const { files } = await renderApp({
      configureServices: services =>
        services.files.contents.set('exports/id/code_20270108_1402.csv', ''),
    });

    expect([...files.contents.keys()]).toEqual(['metronome/click_110.wav']);
  });
});
