import sharp from 'sharp';
import { ApiError } from '../http/errors';

const MAX_INPUT_PIXELS = 50_000_000;
/** Keeps the small print of an A4 report legible. */
const MAX_OUTPUT_SIDE_PIXELS = 2560;
const JPEG_QUALITY = 85;

// Only these three decoders ever see an upload.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

function refuseImage(): never {
  throw new ApiError('unsupported_image', { field: 'file' });
}

/** Re-encodes an upload as an upright JPEG without metadata, which drops its location. */
export async function encodeImage(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) refuseImage();
  // Reads the header only, so an oversized image is refused before it is decoded.
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseImage);
  if (width * height > MAX_INPUT_PIXELS) throw new ApiError('image_too_large', { field: 'file' });

  // Some phone cameras write JPEGs that decode correctly but with warnings.
  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(refuseImage);
}
