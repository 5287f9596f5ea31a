import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createStoredValueSlice } from './createStoredValueSlice';

const settingsSlice = createStoredValueSlice('settings', DEFAULT_SETTINGS);

export const { valueChanged: settingsChanged, valueRead: settingsRead } =
  settingsSlice.actions;

export default settingsSlice.reducer;
