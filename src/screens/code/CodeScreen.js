import { useSelector } from 'react-redux';

import RecoveryBanner from '../../components/idle/RecoveryBanner';
import { isCodeStale } from '../../domain/staleCode';
import { useClockValue } from '../../hooks/useClockValue';
import { selectActiveRecord } from '../../store/selectors';
import IdleScreen from './IdleScreen';
import LiveScreen from './LiveScreen';

const ActiveCodeScreen = ({ record }) => {
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const isStale = useClockValue(nowMs => isCodeStale(record, nowMs));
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
