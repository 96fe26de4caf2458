import type { AppDriver, AppOptions } from '../automation/createAppDriver';

/** One screen in one state. Each module in scenes/ exports an array named `scenes`. */
export type Scene = AppOptions & {
  name: string;
  /** A main screen is captured in every variant. */
  isMain?: boolean;
  /** Leads from Home to the state, in English. */
  open: (app: AppDriver) => Promise<void>;
};
