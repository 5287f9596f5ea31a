import { useStore } from 'react-redux';

import { selectActiveRecord } from '../store/selectors';
import { useClockValue } from './useClockValue';

/**
 * Returns `getValue(activeRecord, nowMs)`, or null without an active code. It is
 * checked on each tick, which `RecordTicker` also emits when the record changes.
 */
export const useLiveValue = getValue => {
  const store = useStore();
  return useClockValue(nowMs => {
    const record = selectActiveRecord(store.getState());
    return record && getValue(record, nowMs);
  });
};
