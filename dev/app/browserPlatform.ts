import { getServerUrl } from '@cleartide/app/src/config/serverUrl';
import { pickImage } from '@cleartide/app/src/platform/expo/imagePicker';
import type { Platform, SharedFile } from '@cleartide/app/src/platform/types';
import { createMMKV } from 'react-native-mmkv';
import { browserNotices, showBrowserNotice } from './browserNotices';
import { browserSettings } from './browserSettings';
import { BrowserDatePicker, BrowserHtmlView } from './browserViews';
import { createLocalPushGateway } from './localPushGateway';

async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
}

async function createImageForm(dataUri: string): Promise<FormData> {
  const bytes = Uint8Array.from(atob(dataUri.slice(dataUri.indexOf(',') + 1)), (character) =>
    character.charCodeAt(0)
  );
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Creates the stand-ins with which the app runs in a browser. Nothing here is encrypted. */
export function createBrowserPlatform(): Platform {
  const secrets = createMMKV({ id: 'secrets' });
  return {
    serverUrl: browserSettings.serverUrl ?? getServerUrl(),
    secureStore: {
      getItem: async (key) => secrets.getString(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => void secrets.remove(key),
    },
    deviceStore: createMMKV({ id: 'device' }),
    openEncryptedStore: async (id) => createMMKV({ id }),
    DatePicker: BrowserDatePicker,
    HtmlView: BrowserHtmlView,
    notices: browserNotices,
    pickImage: async (source) =>
      browserSettings.deniedPermissions?.includes(source) ? 'denied' : pickImage(source),
    createImageForm,
    shareFile: downloadFile,
    shareText: async (body) =>
      showBrowserNotice({ title: 'A phone opens its share sheet with:', body }),
    deleteTemporaryFiles: () => undefined,
    openSystemSettings: async () =>
      showBrowserNotice({ title: 'A phone opens its settings here.', body: '' }),
    getFontScale: () => browserSettings.fontScale ?? 1,
    pushGateway: createLocalPushGateway(),
  };
}
