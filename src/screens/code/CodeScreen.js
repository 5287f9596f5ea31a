import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import RecoveryBanner from '../../components/idle/RecoveryBanner';
import { isCodeStale } from '../../domain/staleCode';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveRecord } from '../../store/selectors';
import { metronomeSwitched } from '../../store/slices/activeCodeSlice';
import IdleScreen from './IdleScreen';
import LiveScreen from './LiveScreen';

const ActiveCodeScreen = ({ record }) => {
  const dispatch = useDispatch();
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const isStale = useClockValue(nowMs => isCodeStale(record, nowMs));

  useEffect(() => {
    if (isStale) {
      dispatch(metronomeSwitched(false));
    }
  }, [dispatch, isStale]);

  return isRecovered || isStale ? (
    <IdleScreen
      recoveryBanner={<RecoveryBanner record={record} isStale={isStale} />}
    />
  ) : (
    <LiveScreen codeId={record.code.id} />
  );
};

const CodeScreen = () => {
  const record = useSelector(selectActiveRecord);
  return record === null ? (
    <IdleScreen />
  ) : (
    <ActiveCodeScreen key={record.code.id} record={record} />
  );
};

export default CodeScreen;
