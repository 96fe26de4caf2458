import { createContext } from 'react';

/** The padding that lets scrolled content clear the home indicator and the floating button. */
export const BottomPaddingContext = createContext(0);
