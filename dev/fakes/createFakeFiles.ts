import type { FaultInjector } from './createFaultInjector';
import type { FilePath, FileService } from '../../src/services/files';

/** Keeps the files beyond the lifetime of the page. A null `content` deletes the file. */
export type FilePersistence = {
  loadFiles: () => Promise<[FilePath, Blob][]>;
  saveFile: (path: FilePath, content: Blob | null) => Promise<void>;
};

export type FakeFiles = FileService & {
  contents: Map<FilePath, Blob>;
  /** Throws if the file does not exist. */
  getBlob: (path: FilePath) => Blob;
  /** The prefix of `getUri`. Assign to it to simulate an iOS update. */
  rootUri: string;
};

export function createFakeFiles(faults: FaultInjector, persistence?: FilePersistence): FakeFiles {
  const contents = new Map<FilePath, Blob>();
  const initialLoad = persistence
    ?.loadFiles()
    .then((entries) => entries.forEach(([path, content]) => contents.set(path, content)));

  async function beginOperation(name: string, path: FilePath): Promise<void> {
    await initialLoad;
    faults.checkOperation(`files.${name} ${path}`);
  }

  function getBlob(path: FilePath): Blob {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`File ${path} does not exist`);
    }
    return content;
  }

  async function setFile(path: FilePath, content: Blob): Promise<void> {
    contents.set(path, content);
    await persistence?.saveFile(path, content);
  }

  async function deleteFile(path: FilePath): Promise<void> {
    if (contents.delete(path)) {
      await persistence?.saveFile(path, null);
    }
  }

  function findDescendants(directory: FilePath): FilePath[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const files: FakeFiles = {
    contents,
    getBlob,
    rootUri: 'file:///app/',
    getUri: (path) => files.rootUri + path,
    async getSize(path) {
      await beginOperation('getSize', path);
      return contents.get(path)?.size ?? null;
    },
    async list(directory) {
      await beginOperation('list', directory);
      const names = findDescendants(directory).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    async read(path, range) {
      await beginOperation('read', path);
      const content = getBlob(path).slice(range?.offset, range && range.offset + range.length);
      return new Uint8Array(await content.arrayBuffer());
    },
    async write(path, bytes) {
      await beginOperation('write', path);
      await setFile(path, new Blob([bytes.slice()]));
    },
    async append(path, bytes) {
      await beginOperation('append', path);
      await setFile(path, new Blob([contents.get(path) ?? '', bytes.slice()]));
    },
    async move(sourcePath, targetPath) {
      await beginOperation('move', sourcePath);
      await setFile(targetPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    async delete(path) {
      await beginOperation('delete', path);
      await Promise.all([path, ...findDescendants(path)].map(deleteFile));
    },
    clearModuleCaches: () => files.delete('cache/Camera'),
  };
  return files;
}
