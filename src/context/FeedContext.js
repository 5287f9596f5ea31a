import { createContext } from 'react';

/** Provided by `FeedProvider`. */
export const FeedContext = createContext(null);
