import type { Backend } from './backend';
import type { Billing } from './billing';
import type {
  Clipboard,
  FilePicker,
  ImageDirectory,
  KeyValueStorage,
  Network,
  ShareSheet,
} from './device';
import type { MediaStore } from './mediaStore';

export interface AppConfig {
  reviewBaseUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything that an entry point passes to `App`. */
export interface AppServices {
  config: AppConfig;
  backend: Backend;
  mediaStore: MediaStore;
  billing: Billing;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  keyValueStorage: KeyValueStorage;
  imageDirectory: ImageDirectory;
  network: Network;
  /** The device's preferred languages, most preferred first. */
  languageTags: readonly string[];
  openSystemSettings: () => Promise<void>;
}
