import { createContext, type ReactNode } from 'react';

type LockOverlay = { isLocked: boolean; overlay: ReactNode };

/** A native Modal draws above the app's root view, so it renders its own copy of `overlay`. */
export const LockOverlayContext = createContext<LockOverlay>({ isLocked: false, overlay: null });
