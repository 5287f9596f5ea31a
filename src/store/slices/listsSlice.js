import { DEFAULT_LIST_ITEMS } from '../../domain/lists';
import { createStoredValueSlice } from './createStoredValueSlice';

const listsSlice = createStoredValueSlice('lists', DEFAULT_LIST_ITEMS);

export const { valueChanged: listsChanged, valueRead: listsRead } =
  listsSlice.actions;

export default listsSlice.reducer;
