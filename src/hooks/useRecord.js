import { useSelector } from 'react-redux';

import { selectRecord } from '../store/selectors';

export const useRecord = codeId =>
  useSelector(state => selectRecord(state, codeId));
