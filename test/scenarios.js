import { correctStartTime } from '../src/domain/commands/codeCorrections';
import { addEarlierEvent } from '../src/domain/commands/eventCorrections';
import { buildRecord } from './builders';

export const REFERENCE_STEPS = [
  ['00:04', 'cpr_start'],
  ['00:26', 'rhythm', { label: 'VF' }],
  ['00:32', 'shock', { detail: '200 J' }],
  ['01:11', 'intervention', { label: 'IO access' }],
  ['02:06', 'cpr_pause'],
  ['02:08', 'rhythm', { label: 'VF' }],
  ['02:11', 'shock', { detail: '200 J' }],
  ['02:15', 'cpr_start'],
  ['02:40', 'epi'],
  ['04:26', 'cpr_pause'],
  ['04:28', 'rhythm', { label: 'VF' }],
  ['04:31', 'shock', { detail: '200 J' }],
  ['04:34', 'cpr_start'],
  ['05:19', 'medication', { label: 'Amiodarone', detail: '300 mg' }],
  ['05:50', 'intervention', { label: 'Intubation' }],
  ['06:34', 'cpr_pause'],
  ['06:40', 'rhythm', { label: 'PEA' }],
  ['06:48', 'cpr_start'],
  ['06:52', 'epi'],
  ['09:12', 'cpr_pause'],
  ['09:20', 'rosc'],
  ['11:20', 'end', { outcome: 'rosc' }],
];

// Times from a LIFEPAK 15 export published in UniGrazMath/vitabel (MIT).
export const FIVE_SHOCK_STEPS = [
  [0, 'cpr_start'],
  [121.49, 'shock', { detail: '300 J' }],
  [301.924, 'shock', { detail: '360 J' }],
  [481.444, 'shock', { detail: '360 J' }],
  [504.145, 'cpr_pause'],
  [525.279, 'cpr_start'],
  [661.194, 'shock', { detail: '360 J' }],
  [842.034, 'shock', { detail: '360 J' }],
  [902.651, 'cpr_pause'],
  [921.786, 'cpr_start'],
  [1010.846, 'cpr_pause'],
  [1052.557, 'cpr_start'],
  [1110.702, 'end', { outcome: 'transferred' }],
];

export const REARREST_STEPS = [
  ['00:00', 'cpr_start'],
  ['01:00', 'epi'],
  ['03:00', 'rosc'],
  ['08:00', 'rearrest'],
  ['09:00', 'cpr_pause'],
  ['09:20', 'cpr_start'],
  ['12:00', 'end', { outcome: 'terminated' }],
];

// Times from a fictional NEMSIS compliance case. Start is tapped at 10:51:38.
export const LATE_ARRIVAL_TAP_MS = Date.parse('2027-01-08T10:51:38Z');

const buildClockTime = time => ({
  atMs: Date.parse(`2027-01-08T${time}Z`),
  utcOffsetMin: 0,
});

export const buildLateArrivalRecord = () =>
  buildRecord(
    [
      ['00:10', correctStartTime, buildClockTime('10:45:58')],
      [
        '00:20',
        addEarlierEvent,
        { draft: { type: 'cpr_start' }, time: buildClockTime('10:46:30') },
      ],
      ['01:40', 'rhythm', { label: 'VF' }],
      ['03:22', 'intervention', { label: 'IV access' }],
      ['04:22', 'epi'],
      ['05:45', 'shock', { detail: '200.5' }],
      ['06:02', 'medication', { label: 'Amiodarone', detail: '5 mg/kg IV' }],
      ['14:22', 'shock'],
      ['14:45', 'end', { outcome: 'rosc' }],
    ],
    { startMs: LATE_ARRIVAL_TAP_MS },
  );

/** Ninety minutes with 60 pauses, 20 doses and 12 shocks. */
export const LONG_CODE_STEPS = [
  [0, 'cpr_start'],
  ...Array.from({ length: 60 }, (_, index) => {
    const pauseSec = 88 * (index + 1);
    return [
      ...(index % 3 === 0 ? [[pauseSec - 30, 'epi', { detail: '1 mg' }]] : []),
      [pauseSec, 'cpr_pause'],
      [pauseSec + 2, 'rhythm', { label: index % 5 === 0 ? 'VF' : 'PEA' }],
      ...(index % 5 === 0 ? [[pauseSec + 4, 'shock', { detail: '360' }]] : []),
      [pauseSec + (index % 4 === 0 ? 18 : 8), 'cpr_start'],
    ];
  }).flat(),
  ['90:00', 'end', { outcome: 'terminated' }],
];
