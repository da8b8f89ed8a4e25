import { Linking, PixelRatio, Share } from 'react-native';
import { getServerUrl } from '../../config/serverUrl';
import type { Platform } from '../types';
import { DatePicker } from './DatePicker';
import { createImageForm, deleteTemporaryFiles, shareFile } from './files';
import { HtmlView } from './HtmlView';
import { pickImage } from './imagePicker';
import { createNoticeDisplay } from './noticeDisplay';
import { openDeviceStore, openEncryptedStore, secureStore } from './storage';

/** Creates the adapters for iOS and Android. */
export function createExpoPlatform(): Platform {
  const deviceStore = openDeviceStore();
  return {
    serverUrl: getServerUrl(),
    secureStore,
    deviceStore,
    openEncryptedStore,
    DatePicker,
    HtmlView,
    notices: createNoticeDisplay(deviceStore),
    pickImage,
    createImageForm,
    shareFile,
    shareText: async (message) => void (await Share.share({ message })),
    deleteTemporaryFiles,
    openSystemSettings: () => Linking.openSettings(),
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
