import { MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE } from '@hakobicho/domain/contract/receipts/receipts';
import sharp from 'sharp';
import { AppError } from '../../core/errors';
import type { Rotation } from './scan';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_OPTIONS = { quality: 90 };

function throwNotImageError(cause?: unknown): never {
  throw new AppError('receipt_not_image', 'file must be a JPEG, PNG or WebP image', { cause });
}

/** Re-encodes an upload as a JPEG of bounded size, with its EXIF rotation applied and its GPS position dropped. */
export async function normalizePhoto(upload: Uint8Array): Promise<Uint8Array> {
  if (upload.length === 0) throwNotImageError();
  // Only the header is read here, so an oversized image is rejected before it is decoded.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwNotImageError);
  if (!ACCEPTED_FORMATS.includes(format)) throwNotImageError();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new AppError('receipt_too_many_pixels', `${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`);
  }
  return sharp(upload, { autoOrient: true, failOn: 'error' })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwNotImageError);
}

export async function rotatePhoto(photo: Uint8Array, rotation: Rotation): Promise<Uint8Array> {
  return rotation === 0 ? photo : sharp(photo).rotate(rotation).jpeg(JPEG_OPTIONS).toBuffer();
}
