import { createContext, use } from 'react';
import { deviceAppLauncher, type AppLauncher } from './app-launcher';
import { deviceDocumentPicker, type DocumentPicker } from './document-picker';
import { deviceEventStream, type EventStream } from './event-stream';
import { deviceFileSaver, type FileSaver } from './file-saver';
import { deviceLocator, type Locator } from './locator';
import { deviceNotifier, type Notifier } from './notifier';
import { devicePhotoSource, type PhotoSource } from './photo-source';
import { devicePhotoStore, type PhotoStore } from './photo-store';
import type { PushGateway } from './push-gateway';

/** What the app asks of the phone or browser that it runs on. */
export interface Device {
  appLauncher: AppLauncher;
  documentPicker: DocumentPicker;
  eventStream: EventStream;
  fileSaver: FileSaver;
  locator: Locator;
  notifier: Notifier;
  photoSource: PhotoSource;
  photoStore: PhotoStore;
  pushGateway?: PushGateway;
}

export const thisDevice: Device = {
  appLauncher: deviceAppLauncher,
  documentPicker: deviceDocumentPicker,
  eventStream: deviceEventStream,
  fileSaver: deviceFileSaver,
  locator: deviceLocator,
  notifier: deviceNotifier,
  photoSource: devicePhotoSource,
  photoStore: devicePhotoStore,
};

export const DeviceContext = createContext(thisDevice);

export function useDevice(): Device {
  return use(DeviceContext);
}
