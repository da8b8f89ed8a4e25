/** The "phone's settings" in a browser. A test or a developer sets them on `window` before the app loads. */
interface BrowserSettings {
  serverUrl?: string;
  deniedPermissions?: ('notifications' | 'camera' | 'library')[];
  fontScale?: number;
}

declare global {
  interface Window {
    cleartideSettings?: BrowserSettings;
    /** The test trigger of the local push gateway. */
    triggerPush?: (alertId: string) => void;
  }
}

export const browserSettings = window.cleartideSettings ?? {};
