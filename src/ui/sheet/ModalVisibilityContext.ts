import { createContext } from 'react';

/** False while the app is locked: a native Modal would otherwise draw above the lock screen. */
export const ModalVisibilityContext = createContext(true);
