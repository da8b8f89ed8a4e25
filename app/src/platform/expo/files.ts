import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../types';

/** Where sharing, the picker and the resizer leave unencrypted copies, within the cache directory. */
const SHARED_DIRECTORY_NAME = 'Shared';
const TEMPORARY_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

export function createImageForm(dataUri: string): Promise<FormData> {
  const form = new FormData();
  // React Native's FormData takes a descriptor where the standard one takes a Blob.
  form.append('file', { uri: dataUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return Promise.resolve(form);
}

/** The file is not deleted here, because the receiving app can read it after the sheet closes. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export function deleteTemporaryFiles(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
