import { formatFlags, listEventRows } from './eventRows';

// WebKit does not repeat a table's heading on a new page, so each page gets its
// own table. These sizes, in CSS pixels, overestimate a row and fit the smaller
// of A4 and Letter at WebKit's print scale.
const PAGE_HEIGHT = 830;
const LINE_HEIGHT = 14;
const ROW_PADDING = 7;
const LABEL_CHARACTERS_PER_LINE = 22;
const DETAIL_CHARACTERS_PER_LINE = 48;

// Other text is never printed in its earlier form: it may have held a name.
const CORRECTED_VALUE_NAMES = {
  shock: 'energy',
  epi: 'dose',
  medication: 'dose',
  outcome: 'outcome',
};

const listOriginalValueFlags = event => {
  const [original = event] = event.revisions;
  const valueName = CORRECTED_VALUE_NAMES[event.type];
  const flags = [];
  if (valueName === 'dose' && original.label !== event.label) {
    flags.push('drug name corrected');
  }
  if (valueName !== undefined && original.detail !== event.detail) {
    flags.push(`${valueName} corrected, was ${original.detail || 'blank'}`);
  }
  return flags;
};

const estimateLineCount = (text, charactersPerLine) =>
  text === ''
    ? 0
    : text
        .split('\n')
        .map(line => Math.max(1, Math.ceil(line.length / charactersPerLine)))
        .reduce((total, lineCount) => total + lineCount);

const estimateRowHeight = ({ event, flagText }) => {
  const lineCount = Math.max(
    estimateLineCount(event.label, LABEL_CHARACTERS_PER_LINE),
    estimateLineCount(event.detail, DETAIL_CHARACTERS_PER_LINE) +
      estimateLineCount(flagText, DETAIL_CHARACTERS_PER_LINE),
  );
  return lineCount * LINE_HEIGHT + ROW_PADDING;
};

/** Returns the rows of the printed event table, split into pages. */
export const paginateEvents = (events, clock24h) => {
  const pages = [];
  let remainingHeight = 0;
  for (const eventRow of listEventRows(events, clock24h)) {
    const flags = [
      ...eventRow.flags,
      ...listOriginalValueFlags(eventRow.event),
    ];
    const row = { ...eventRow, flagText: formatFlags(flags) };
    const rowHeight = estimateRowHeight(row);
    if (rowHeight > remainingHeight) {
      pages.push([]);
      remainingHeight = PAGE_HEIGHT;
    }
    pages.at(-1).push(row);
    remainingHeight -= rowHeight;
  }
  return pages;
};
