import { buildRecord } from '../../test/builders';
import {
  buildLateArrivalRecord,
  LONG_CODE_STEPS,
  REFERENCE_STEPS,
} from '../../test/scenarios';
import {
  dragElement,
  getButton,
  openFirstLog,
  openTab,
  tapButton,
} from '../support/app';
import { createTapSequence, SAVED_RECORDS } from './sceneData';

const UNREADABLE_EVENTS = { [`events:${SAVED_RECORDS[0].code.id}`]: '{' };

const buildListScene = (open, scene) => ({
  records: SAVED_RECORDS,
  ...scene,
  open: async page => {
    await openTab(page, 'logs');
    await open?.(page);
  },
});

const buildDetailScene = (open, scene) => ({
  records: SAVED_RECORDS,
  ...scene,
  open: async page => {
    await openFirstLog(page);
    await open?.(page);
  },
});

const stallStorageReads = page =>
  page.evaluate(() => {
    IDBObjectStore.prototype.get = () => new Promise(() => {});
  });

const createScrollToHeading = name => page =>
  page.getByRole('heading', { name }).evaluate(heading => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });

const buildTimelineScene = steps =>
  buildDetailScene(
    async page => {
      await tapButton(page, 'Next marker');
      await createScrollToHeading('Timeline')(page);
    },
    { records: [buildRecord(steps)], offset: '200:00' },
  );

export const LOG_SCENES = {
  logs: buildListScene(),
  'logs-empty': buildListScene(null, { records: [] }),
  'logs-loading': buildListScene(null, {
    initScript: () => {
      IDBObjectStore.prototype.getAllKeys = () => new Promise(() => {});
    },
  }),
  'logs-read-failed': buildListScene(null, {
    initScript: () => {
      IDBObjectStore.prototype.getAllKeys = () =>
        Promise.reject(new Error('Simulated read failure'));
    },
  }),
  'logs-swiped': buildListScene(page =>
    dragElement(page.getByTestId('log-row').first(), -130, 0),
  ),
  'logs-no-match': buildListScene(page =>
    page.getByRole('searchbox').fill('theatre'),
  ),
  'logs-unreadable-record': buildListScene(null, {
    entries: { 'code:7f3a': '{' },
  }),
  'sheet-export-list': buildListScene(createTapSequence('Export list'), {
    entries: UNREADABLE_EVENTS,
  }),
  'sheet-export-list-busy': buildListScene(async page => {
    await getButton(page, 'Export list').waitFor();
    await stallStorageReads(page);
    await tapButton(page, 'Export list');
  }),
  'detail-loading': buildListScene(async page => {
    await getButton(page, 'Export list').waitFor();
    await stallStorageReads(page);
    await page.getByTestId('log-row').first().tap();
  }),
  detail: buildDetailScene(),
  'detail-key-times': buildDetailScene(createScrollToHeading('Key times')),
  'detail-events': buildDetailScene(createScrollToHeading('Events'), {
    records: [buildLateArrivalRecord()],
  }),
  'detail-timeline-90-minutes': buildTimelineScene(LONG_CODE_STEPS),
  'detail-timeline-30-seconds': buildTimelineScene([
    [2, 'cpr_start'],
    [12, 'cpr_pause'],
    [14, 'rhythm', { label: 'VF' }],
    [17, 'shock', { detail: '200' }],
    [22, 'rosc'],
    [30, 'end', { outcome: 'rosc' }],
  ]),
  'detail-no-events': buildDetailScene(null, {
    records: SAVED_RECORDS.slice(-1),
  }),
  'detail-unfinished': buildDetailScene(null, {
    records: [buildRecord(REFERENCE_STEPS.slice(0, 9))],
    entries: { activeCodeId: '' },
  }),
  'detail-unreadable': buildDetailScene(null, { entries: UNREADABLE_EVENTS }),
  'detail-export-busy': buildDetailScene(async page => {
    await page.evaluate(() =>
      document.addEventListener('load', event => event.stopPropagation(), true),
    );
    await tapButton(page, 'Export PDF');
  }),
  'detail-sharing-unavailable': buildDetailScene(async page => {
    await page.evaluate(() => {
      HTMLAnchorElement.prototype.click = null;
    });
    await tapButton(page, 'Export CSV');
  }),
  'sheet-end-time': buildDetailScene(createTapSequence(/^End /)),
  'sheet-correct-outcome': buildDetailScene(createTapSequence('ROSC')),
  'sheet-label': buildDetailScene(createTapSequence('Edit label')),
  'sheet-delete-log': buildDetailScene(createTapSequence('Delete')),
};
