import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.7;

/** Returns the URI of a temporary file. Re-encoding drops the source's EXIF metadata. */
export async function renderDownscaledJpeg(
  sourceUri: string,
  maxSidePixels: number,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxSidePixels) {
    context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
  }
  const downscaled = await context.renderAsync();
  try {
    return (await downscaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded camera photo holds tens of megabytes of native memory until it is released.
    [context, original, downscaled].forEach((sharedObject) => sharedObject.release());
  }
}
