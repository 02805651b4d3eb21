import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG whose longer side is at most `MAX_SIDE_PIXELS`. */
export async function resizePhoto(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the orientation applied; the size that a picker reports may not.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
      context.resize({ [image.width > image.height ? 'width' : 'height']: MAX_SIDE_PIXELS });
      const original = image;
      image = await context.renderAsync();
      original.release();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
    context.release();
  }
}
