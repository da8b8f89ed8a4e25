import { Paths } from './fileSystem';
import { phone } from './phone';

const requestPermission = async (name) => ({ granted: !phone.deniedPermissions.has(name) });

async function launchPicker() {
  const uri = `${Paths.cache}/ImagePicker/photo.jpg`;
  phone.files.set(uri, new Uint8Array());
  return { canceled: false, assets: [{ uri, width: 3024, height: 4032 }] };
}

export const requestCameraPermissionsAsync = () => requestPermission('camera');
export const requestMediaLibraryPermissionsAsync = () => requestPermission('library');
export const launchCameraAsync = jest.fn(launchPicker);
export const launchImageLibraryAsync = jest.fn(launchPicker);
