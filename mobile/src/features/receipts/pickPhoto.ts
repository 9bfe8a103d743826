import { MAX_PHOTO_SIDE } from '@hakobicho/domain/contract/receipts/receipts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ApiError } from '../../api/errors';
import type { LocalFile } from '../../services/device';

type PhotoSource = 'camera' | 'library';

export class CameraDeniedError extends Error {}

const JPEG_QUALITY = 0.8;

/** The API cannot decode HEIC, and a full-size photo is slow to upload. */
async function convertToJpeg(sourceUri: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_PHOTO_SIDE,
    maxHeight: MAX_PHOTO_SIDE,
  });
  try {
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return { uri, name: 'receipt.jpg', type: 'image/jpeg' };
  } catch {
    throw new ApiError('receipt_not_image');
  } finally {
    context.release();
  }
}

/** Resolves to undefined when the user cancels. The system's photo picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<LocalFile | undefined> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraDeniedError('Camera permission was denied');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
  return asset && convertToJpeg(asset.uri);
}
