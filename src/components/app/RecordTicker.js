import { useDeferredValue, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectActiveRecord } from '../../store/selectors';
import { emitTick } from '../../utils/clock';

/**
 * Emits a clock tick after each change of the active record. The tick is deferred,
 * so a tap commits its feed row before the timers, counters and Undo render.
 */
const RecordTicker = () => {
  const record = useDeferredValue(useSelector(selectActiveRecord));
  useEffect(emitTick, [record]);
  return null;
};

export default RecordTicker;
