import { createContext } from 'react';

/** The app's one filter from `createPressFilter`. */
export const PressFilterContext = createContext(null);
