import type { Ref } from 'react';

export type CameraViewHandle = {
  /** Returns the URI of a full-size temporary file. Call it only after `onReady`. */
  takePhoto: () => Promise<string>;
};

/** The view fills its parent and runs the back camera while it is mounted. */
export type CameraViewProps = {
  ref: Ref<CameraViewHandle>;
  onReady: () => void;
  /** Called when the camera fails to start. */
  onError: () => void;
};
