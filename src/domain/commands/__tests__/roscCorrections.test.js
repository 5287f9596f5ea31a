import {
  applyCommandAt,
  buildRecord,
  buildTime,
  findEventId,
} from '../../../../test/builders';
import { addEarlierEvent, removeEvent } from '../eventCorrections';
import { undoEvent } from '../liveCommands';

const listTransitions = ({ events }) =>
  events
    .filter(event => !event.voided && event.type !== 'cpr_cycle')
    .map(event => `${event.offsetMs / 1000} ${event.label}`);

const removeRosc = record =>
  applyCommandAt(record, 600, removeEvent, {
    eventId: findEventId(record, 'rosc'),
  });

test('removing a ROSC logged during CPR removes its re-arrest', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [125, 'rosc'],
    [140, 'rearrest'],
  ]);

  expect(listTransitions(removeRosc(record))).toEqual(['0 CPR started']);
});

test('removing a ROSC logged during a pause turns its re-arrest into a resume', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [120, 'cpr_pause'],
    [125, 'rosc'],
    [140, 'rearrest'],
    [300, 'cpr_pause'],
  ]);

  expect(listTransitions(removeRosc(record))).toEqual([
    '0 CPR started',
    '120 CPR paused',
    '140 CPR resumed',
    '300 CPR paused',
  ]);
});

describe('a ROSC added inside a logged pause', () => {
  const record = buildRecord([
    [0, 'cpr_start'],
    [180, 'cpr_pause'],
    [480, 'cpr_start'],
  ]);
  const addRosc = closingTime =>
    applyCommandAt(record, 600, addEarlierEvent, {
      draft: { type: 'rosc' },
      time: buildTime(185),
      closingTime,
    });

  test('turns the resume into the re-arrest', () => {
    expect(listTransitions(addRosc()).slice(2)).toEqual([
      '185 ROSC',
      '480 Re-arrest',
    ]);
  });

  test('moves that re-arrest to a given time', () => {
    expect(listTransitions(addRosc(buildTime(470))).slice(2)).toEqual([
      '185 ROSC',
      '470 Re-arrest',
    ]);
  });

  test('can be undone', () => {
    const addedRecord = addRosc();

    const result = applyCommandAt(addedRecord, 602, undoEvent, {
      eventId: findEventId(addedRecord, 'rosc'),
    });

    expect(listTransitions(result)).toEqual([
      '0 CPR started',
      '180 CPR paused',
      '480 CPR resumed',
    ]);
  });
});
