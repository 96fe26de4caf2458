const objectUrls = new WeakMap<Blob, string>();

/** Returns the same URL for the same `blob`, so that an image does not reload on each render. */
export function getObjectUrl(blob: Blob): string {
  const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
  objectUrls.set(blob, url);
  return url;
}
