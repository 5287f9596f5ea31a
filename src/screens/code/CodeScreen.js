import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import RecoveryBanner from '../../components/idle/RecoveryBanner';
import { isCodeStale } from '../../domain/staleCode';
import { useLiveValue } from '../../hooks/useLiveValue';
import { selectActiveCodeId } from '../../store/selectors';
import { metronomeSwitched } from '../../store/slices/activeCodeSlice';
import IdleScreen from './IdleScreen';
import LiveScreen from './LiveScreen';

const ActiveCodeScreen = ({ codeId }) => {
  const dispatch = useDispatch();
  const isRecovered = useSelector(state => state.activeCode.isRecovered);
  const isStale = useLiveValue(isCodeStale);

  useEffect(() => {
    if (isStale) {
      dispatch(metronomeSwitched(false));
    }
  }, [dispatch, isStale]);

  return isRecovered || isStale ? (
    <IdleScreen
      recoveryBanner={<RecoveryBanner codeId={codeId} isStale={isStale} />}
    />
  ) : (
    <LiveScreen codeId={codeId} />
  );
};

const CodeScreen = () => {
  const codeId = useSelector(selectActiveCodeId);
  return codeId === null ? (
    <IdleScreen />
  ) : (
    <ActiveCodeScreen key={codeId} codeId={codeId} />
  );
};

export default CodeScreen;
