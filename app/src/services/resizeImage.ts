import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedImage } from '../platform/types';

/** About 190 dots per inch across an A4 page, which keeps small print legible. */
const MAX_SIDE_PIXELS = 2200;
const JPEG_QUALITY = 0.8;

/** Returns the image as a JPEG data URI, scaled down when it is large. */
export async function resizeImage({ uri, width, height }: PickedImage): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const { base64 } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return `data:image/jpeg;base64,${base64}`;
}
