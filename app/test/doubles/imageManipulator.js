import { Paths } from './fileSystem';
import { phone } from './phone';

export const RESIZED_PHOTO_BASE64 = btoa('resized photo');

async function saveAsync() {
  const uri = `${Paths.cache}/ImageManipulator/photo.jpg`;
  phone.files.set(uri, new Uint8Array());
  return { uri, base64: RESIZED_PHOTO_BASE64 };
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: () => ({ resize: jest.fn(), renderAsync: async () => ({ saveAsync }) }),
};
