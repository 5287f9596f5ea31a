import escapeHtml from 'escape-html';

import { describeTimeline, layoutTimeline } from '../timeline/layoutTimeline';
import { MARKER_SIZE } from '../timeline/markers';

const CHART_WIDTH = 680;
const BASELINE_OFFSET = 4;
const MARKER_SYMBOLS = { shock: 'S', epi: 'E', medication: 'M' };

export const TIMELINE_LEGEND =
  'Black: CPR. Outlined gap: pause over 10 s. Dashed: ROSC. S: shock. E: epinephrine. M: other medication. A number counts events close together.';

const renderText = ({ text, x, y }, anchor = 'middle') =>
  `<text x="${x}" y="${y + BASELINE_OFFSET}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;

const renderRect = ({ x, y, width, height }, attributes) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${attributes}/>`;

const renderMarker = marker => {
  const { left, y, width, text, type } = marker;
  const box = { x: left, y: y - MARKER_SIZE / 2, width, height: MARKER_SIZE };
  return (
    renderRect(box, `rx="${MARKER_SIZE / 2}" fill="white" stroke="black"`) +
    renderText({ ...marker, text: text ?? MARKER_SYMBOLS[type] })
  );
};

export const renderTimelineSvg = record => {
  const layout = layoutTimeline(record, CHART_WIDTH);
  const renderTick = ({ x, label }) =>
    `<line x1="${x}" x2="${x}" y2="${layout.plotHeight}" stroke="black" stroke-width="0.3"/>${renderText(label)}`;
  const shapes = [
    ...layout.laneLabels.map(label => renderText(label, 'start')),
    ...layout.ticks.map(renderTick),
    ...layout.roscBands.map(band =>
      renderRect(band, 'fill="white" stroke="black" stroke-dasharray="4 3"'),
    ),
    ...layout.roscLabels.map(label => renderText(label)),
    ...layout.cprBars.map(bar => renderRect(bar, 'fill="black"')),
    ...layout.longPauseBars.map(bar =>
      renderRect(bar, 'fill="white" stroke="black" stroke-width="0.5"'),
    ),
    ...layout.markers.map(renderMarker),
  ];
  return `<svg viewBox="-1 -1 ${layout.width + 2} ${layout.height + 2}" role="img" aria-label="${describeTimeline(record)}">${shapes.join('')}</svg>`;
};
