import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { ImageSource } from '../types';

const IOS_DISMISSAL_DURATION_MS = 700;

/**
 * iOS returns the photo while its picker is still closing, and has no event for the end of that.
 * A modal beneath it that unmounts meanwhile stays presented, invisible, and blocks every touch.
 */
async function waitForPickerDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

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
  await waitForPickerDismissal();
  return assets?.[0] ?? 'cancelled';
}
