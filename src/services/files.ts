/** Relative to the app's document or cache directory, whose absolute paths change on iOS updates. */
export type FilePath = `${'document' | 'cache'}/${string}`;

export type ByteRange = { offset: number; length: number };

/** Operations that create a file also create its parent directories. */
export type FileService = {
  /** Returns a URI that an image can load. It is valid until the app exits. */
  getUri: (path: FilePath) => string;
  /** Returns the size in bytes, or null if the file does not exist. */
  getSize: (path: FilePath) => Promise<number | null>;
  /** Returns the names of the direct children; none if `directory` does not exist. */
  list: (directory: FilePath) => Promise<string[]>;
  /** Reads the whole file, or the part of `range` that lies within it. */
  read: (path: FilePath, range?: ByteRange) => Promise<Uint8Array>;
  write: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  append: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  /** Moves one file, overwriting `targetPath`. */
  move: (sourcePath: FilePath, targetPath: FilePath) => Promise<void>;
  /** Deletes a file or a directory tree. Does nothing if `path` does not exist. */
  delete: (path: FilePath) => Promise<void>;
  /** Deletes the copies that the camera, image, print and picker modules keep in the cache. */
  clearModuleCaches: () => Promise<void>;
};

export type FilePicker = {
  /** Copies the file that the user selects to `targetPath`. */
  pickFile: (targetPath: FilePath) => Promise<'picked' | 'canceled'>;
};
