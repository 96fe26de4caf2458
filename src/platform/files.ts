import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

import type { ByteRange, FilePath, FileService } from '../services/files';

const MODULE_CACHE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print'];
const YIELD_INTERVAL_MS = 100;

let lastYieldTime = 0;

function getUri(path: FilePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function prepareTarget(path: FilePath): File {
  const file = new File(getUri(path));
  if (!file.parentDirectory.exists) {
    file.parentDirectory.create({ intermediates: true });
  }
  return file;
}

/** Moves a file that a native module created, overwriting `targetPath`. */
export async function moveFromUri(sourceUri: string, targetPath: FilePath): Promise<void> {
  await new File(sourceUri).move(prepareTarget(targetPath), { overwrite: true });
}

async function readRange(file: File, { offset, length }: ByteRange): Promise<Uint8Array> {
  // FileHandle is synchronous: without a macrotask, a loop of reads would block rendering.
  if (performance.now() - lastYieldTime > YIELD_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  }
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

// On a full disk, File.write can stop short without an error (Android) or raise an Objective-C
// exception (iOS). FileHandle.writeBytes throws on both.
async function writeBytes(path: FilePath, bytes: Uint8Array, mode: FileMode): Promise<void> {
  const file = prepareTarget(path);
  if (!file.exists) {
    file.create();
  }
  const handle = file.open(mode);
  try {
    if (bytes.length > 0) {
      handle.writeBytes(bytes);
    }
  } finally {
    handle.close();
  }
}

async function deletePath(path: FilePath): Promise<void> {
  const uri = getUri(path);
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) {
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  }
}

export const files: FileService = {
  getUri,
  async getSize(path) {
    const file = new File(getUri(path));
    return file.exists ? file.size : null;
  },
  async list(directory) {
    const uri = getUri(directory);
    // Directory.list blocks the JavaScript thread and creates a native object for each child.
    return new Directory(uri).exists ? readDirectoryAsync(uri) : [];
  },
  async read(path, range) {
    const file = new File(getUri(path));
    return range ? readRange(file, range) : file.bytes();
  },
  write: (path, bytes) => writeBytes(path, bytes, FileMode.Truncate),
  append: (path, bytes) => writeBytes(path, bytes, FileMode.Append),
  move: (sourcePath, targetPath) => moveFromUri(getUri(sourcePath), targetPath),
  delete: deletePath,
  async clearModuleCaches() {
    await Promise.all(MODULE_CACHE_DIRECTORIES.map((name) => deletePath(`cache/${name}`)));
    await Image.clearDiskCache();
  },
};
