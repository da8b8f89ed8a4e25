import * as ImagePicker from 'expo-image-picker';
import type { ImageSource } from '../types';

export async function pickImage(source: ImageSource) {
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const launchPicker = isCamera
    ? ImagePicker.launchCameraAsync
    : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images', quality: 1 });
  return assets?.[0] ?? 'cancelled';
}
