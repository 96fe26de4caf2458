export type AppStateStatus = 'active' | 'inactive' | 'background';

export type AppStateService = {
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (status: AppStateStatus) => void) => () => void;
};
