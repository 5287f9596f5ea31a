import { createContext } from 'react';

/** The `{ width, height }` of the app's root view. */
export const WindowSizeContext = createContext(null);
