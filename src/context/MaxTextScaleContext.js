import { createContext } from 'react';

/** The limit on the system text size multiplied by the app's own. */
export const MaxTextScaleContext = createContext(2);
