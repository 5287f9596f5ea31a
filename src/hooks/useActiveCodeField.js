import { useSelector } from 'react-redux';

import { selectActiveCode } from '../store/selectors';

/** Selects one `field` of the active code, so that changes to others cause no render. */
export const useActiveCodeField = field =>
  useSelector(state => selectActiveCode(state)?.[field]);
