import { setSetting } from '../store/thunks/preferenceThunks';
import { useRunAction } from './useRunAction';

export const useChangeSetting = () => {
  const runAction = useRunAction();
  return (name, value) => runAction(setSetting(name, value));
};
