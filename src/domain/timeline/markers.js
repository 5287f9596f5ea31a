import { truncateText } from '../../utils/formatText';

export const MARKER_SIZE = 20;
const MARKER_GAP = 1;
const CHARACTER_WIDTH = 7;
const TEXT_PADDING = 8;
const MAX_RHYTHM_LENGTH = 9;

/** Returns the text of a marker, or null for one that shows its type's symbol. */
const getMarkerText = events => {
  const [{ type, label }] = events;
  if (type === 'rhythm') {
    const name = truncateText(label, MAX_RHYTHM_LENGTH);
    return events.length === 1 ? name : `${name} +${events.length - 1}`;
  }
  return events.length === 1 ? null : String(events.length);
};

const createMarker = (events, { getX, y, maxX }) => {
  const text = getMarkerText(events);
  const textWidth = (text ?? '').length * CHARACTER_WIDTH + TEXT_PADDING;
  const width = Math.max(MARKER_SIZE, textWidth);
  const eventX = getX(events[0].offsetMs);
  const left = Math.min(eventX - MARKER_SIZE / 2, maxX - width);
  const { id, type } = events[0];
  return { id, type, events, text, left, width, x: left + width / 2, y };
};

const areOverlapping = (previous, next) =>
  next.left < previous.left + previous.width + MARKER_GAP;

/** Returns the markers of one lane. Events that would overlap share a marker. */
export const layoutMarkers = (events, lane) => {
  const markers = [];
  for (const event of events) {
    let marker = createMarker([event], lane);
    while (markers.length > 0 && areOverlapping(markers.at(-1), marker)) {
      const mergedEvents = markers.pop().events;
      mergedEvents.push(...marker.events);
      marker = createMarker(mergedEvents, lane);
    }
    markers.push(marker);
  }
  return markers;
};

export const findNearestMarkerIndex = (markers, x, y) => {
  const distances = markers.map(marker =>
    Math.hypot(marker.x - x, marker.y - y),
  );
  return distances.indexOf(Math.min(...distances));
};
