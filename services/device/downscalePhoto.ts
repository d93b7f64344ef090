import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

// A JPEG of this size stays far below the server's 10 MB, uploads on a weak signal, and still shows a leaf spot.
const MAX_SIDE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Saves an image as a JPEG in the cache directory. Encoding it again also converts HEIC and drops the GPS position. */
export async function downscalePhoto(image: { uri: string; width: number; height: number }): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(image.uri);
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS)
    context.resize(image.width >= image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  const rendered = await context.renderAsync();
  return rendered.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}
