import type { FilePath } from '../../src/services/files';
import type { FilePersistence } from '../fakes/createFakeFiles';

const CACHE_NAME = 'preview-files';

/** Keeps the document directory in Cache Storage. A reload empties the cache directory. */
export const filePersistence: FilePersistence = {
  async loadFiles() {
    const cache = await caches.open(CACHE_NAME);
    const entries: [FilePath, Blob][] = [];
    for (const request of await cache.keys()) {
      const path = decodeURIComponent(new URL(request.url).pathname.slice(1)) as FilePath;
      const response = await cache.match(request);
      if (response) {
        entries.push([path, await response.blob()]);
      }
    }
    return entries;
  },
  async saveFile(path, content) {
    if (path.startsWith('document/')) {
      const cache = await caches.open(CACHE_NAME);
      const url = `/${encodeURIComponent(path)}`;
      await (content ? cache.put(url, new Response(content)) : cache.delete(url));
    }
  },
};
