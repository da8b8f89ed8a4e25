import type { ComponentType } from 'react';
import type { PushGateway } from './pushGateway';

/** Keeps secrets. Every method rejects while the phone's keychain is locked. */
export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Synchronous key-value storage. `set` throws when the value cannot be stored. */
export interface LocalStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  /** `YYYY-MM-DD`; applies to the `date` mode. */
  maximumDate: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface HtmlViewProps {
  title: string;
  /** A whole document. It must be shown with scripts off. */
  html: string;
}

/** What tapping a notice opens. */
export type NoticeTarget = { type: 'alert'; alertId: string } | { type: 'reminder' | 'unsent' };

/** A notice can appear on the lock screen, so it must hold no health values. */
export interface Notice {
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface ScheduledNotice extends Notice {
  date: Date;
}

type NoticePermission = 'granted' | 'denied' | 'undetermined';

export interface NoticeDisplay {
  getPermission(): Promise<NoticePermission>;
  requestPermission(): Promise<NoticePermission>;
  show(notice: Notice): Promise<void>;
  /** Cancels every scheduled notice and schedules these. */
  replaceSchedule(notices: ScheduledNotice[]): Promise<void>;
  /** Calls `listener` when a notice is tapped. Returns a function that unsubscribes. */
  onOpen(listener: (target: NoticeTarget) => void): () => void;
}

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Everything that differs by platform. An entry point hands one of these to `App`. */
export interface Platform {
  serverUrl: string;
  secureStore: SecureStore;
  /** Unencrypted and shared by all accounts, so it must hold no health data. */
  deviceStore: LocalStore;
  openEncryptedStore(id: string): Promise<LocalStore>;
  /** Mounted while the user picks. */
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  notices: NoticeDisplay;
  pickImage(source: ImageSource): Promise<PickedImage | 'denied' | 'cancelled'>;
  /** Creates a multipart body whose `file` field is the JPEG in `dataUri`. */
  createImageForm(dataUri: string): Promise<FormData>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the copies that picking a photo and sharing a file leave behind. */
  deleteTemporaryFiles(): void;
  openSystemSettings(): Promise<void>;
  /** Returns the text size setting, where 1 is normal. */
  getFontScale(): number;
  pushGateway?: PushGateway;
}
