import { formatCount } from '../utils/formatText';
import { formatShortClockTime } from '../utils/formatTime';
import { groupEventsByName } from './eventGroups';

const formatEventTime = (event, clock24h) =>
  formatShortClockTime(event.at, event.utcOffsetMin, clock24h);

const describeOccurrences = (events, clock24h) =>
  events
    .map((event, index) => {
      const time = formatEventTime(event, clock24h);
      if (event.detail !== '') {
        return `${event.detail} at ${time}`;
      }
      return `${index === 0 ? 'At' : 'at'} ${time}`;
    })
    .join(', ');

const describeDoses = ({ name, events }, clock24h) => ({
  title: `${name} × ${events.length}`,
  description: describeOccurrences(events, clock24h),
});

const GROUP_FORMATTERS = {
  shock: ({ events }) => ({
    title: formatCount(events.length, 'shock'),
    description: events
      .map(event => event.detail || 'energy not logged')
      .join(', '),
  }),
  epi: describeDoses,
  medication: describeDoses,
  reversible_cause: ({ name, events }, clock24h) => ({
    title: name,
    description: describeOccurrences(events.slice(-1), clock24h),
  }),
};

const describeGroup = ({ name, events }, clock24h) => ({
  title: name,
  description: describeOccurrences(events, clock24h),
});

const HANDOVER_EVENT_TYPES = [
  'shock',
  'epi',
  'medication',
  'intervention',
  'rosc',
  'rearrest',
  'reversible_cause',
];

/** Returns the rows of the handover summary, each with its latest event. */
export const listHandoverRows = (events, clock24h) =>
  HANDOVER_EVENT_TYPES.flatMap(type => groupEventsByName(events, type)).map(
    group => {
      const formatGroup = GROUP_FORMATTERS[group.type] ?? describeGroup;
      return {
        ...formatGroup(group, clock24h),
        lastEvent: group.events.at(-1),
      };
    },
  );
