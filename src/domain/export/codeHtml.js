import escapeHtml from 'escape-html';

import { capitalizeText } from '../../utils/formatText';
import { formatCodeStart, listCodeFlags } from '../code';
import { formatKeyTimes } from '../keyTimes';
import { listHeaderFields } from './codeHeader';
import { paginateEvents } from './eventPages';
import { PRINT_STYLES } from './printStyles';
import { renderTimelineSvg, TIMELINE_LEGEND } from './timelineSvg';

const renderFields = fields =>
  fields
    .map(
      ({ label, value }) =>
        `<div class="field"><span>${escapeHtml(label)}</span><b>${escapeHtml(value)}</b></div>`,
    )
    .join('');

const renderHeader = (record, clock24h) => `
<header>
  <div class="summary">
    <h1>Resuscitation record</h1>
    ${renderFields(listHeaderFields(record, clock24h))}
    ${listCodeFlags(record.code, clock24h)
      .map(flag => `<p><b>${capitalizeText(flag)}</b></p>`)
      .join('')}
  </div>
  <div class="patient-label">Patient label</div>
</header>`;

const renderKeyTimes = record => {
  const { stats, series } = formatKeyTimes(record);
  return `
<h2>Key times <small>as logged in Pulsemark</small></h2>
<div class="stats">${renderFields(stats)}</div>
${renderFields(series)}`;
};

const renderSignatureLine = role =>
  `<div class="signature"><span>${role}</span><span>Signature</span><span>Date and time</span></div>`;

const renderEventRow = ({ event, elapsed, clockTime, flagText }) => `
<tr>
  <td>${elapsed}</td>
  <td>${clockTime}</td>
  <td dir="auto">${escapeHtml(event.label)}</td>
  <td><div dir="auto">${escapeHtml(event.detail)}</div><i>${escapeHtml(flagText)}</i></td>
</tr>`;

const renderEventPages = ({ code, events }, clock24h) => {
  const codeName = `${code.isPractice ? 'Practice code' : 'Code'} of ${formatCodeStart(code, clock24h)}`;
  return paginateEvents(events, clock24h)
    .map(
      (rows, index, pages) => `
<section class="event-page">
  <h2>Events, page ${index + 1} of ${pages.length} <small>${codeName}</small></h2>
  <table>
    <thead><tr><th>Elapsed</th><th>Clock time</th><th>Event</th><th>Detail</th></tr></thead>
    <tbody>${rows.map(renderEventRow).join('')}</tbody>
  </table>
</section>`,
    )
    .join('');
};

/** Returns the self-contained HTML document that is printed to PDF. */
export const buildCodeHtml = (record, clock24h) => `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Resuscitation record</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
${renderHeader(record, clock24h)}
${renderKeyTimes(record)}
<section class="unbroken">
  <h2>Timeline</h2>
  ${renderTimelineSvg(record)}
  <p>${TIMELINE_LEGEND}</p>
</section>
<section class="unbroken">
  <h2>Signatures</h2>
  ${renderSignatureLine('Recorder')}
  ${renderSignatureLine('Team leader')}
</section>
${renderEventPages(record, clock24h)}
</body>
</html>`;
