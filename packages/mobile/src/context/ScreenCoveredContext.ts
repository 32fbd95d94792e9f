import { createContext } from 'react';

/** True under the voice overlay, where a screen must neither announce nor take focus. */
export const ScreenCoveredContext = createContext(false);
