import { Linking, PixelRatio, Share } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { getServerUrl } from '../../config/serverUrl';
import type { Platform } from '../types';
import { DatePicker } from './DatePicker';
import { createImageForm, deleteTemporaryFiles, shareFile } from './files';
import { HtmlView } from './HtmlView';
import { pickImage } from './imagePicker';
import { createNoticeDisplay } from './noticeDisplay';
import { openEncryptedStore, secureStore } from './storage';

/** Creates the adapters for iOS and Android. */
export function createExpoPlatform(): Platform {
  return {
    serverUrl: getServerUrl(),
    secureStore,
    deviceStore: createMMKV({ id: 'device' }),
    openEncryptedStore,
    DatePicker,
    HtmlView,
    notices: createNoticeDisplay(),
    pickImage,
    createImageForm,
    shareFile,
    shareText: async (message) => void (await Share.share({ message })),
    deleteTemporaryFiles,
    openSystemSettings: () => Linking.openSettings(),
    getFontScale: () => PixelRatio.getFontScale(),
  };
}
