import { fakeAppLauncher } from './app-launcher';
import { fakeEventStream } from './event-stream';
import { fakeLocator } from './locator';
import { fakeNotifier } from './notifier';
import { fakePhotoSource } from './photo-source';
import { fakePhotoStore } from './photo-store';

export const fakeDevice = () => ({
  appLauncher: fakeAppLauncher(),
  documentPicker: { pick: jest.fn(async () => null) },
  eventStream: fakeEventStream(),
  fileSaver: { save: jest.fn(async () => undefined) },
  locator: fakeLocator(),
  notifier: fakeNotifier(),
  photoSource: fakePhotoSource(),
  photoStore: fakePhotoStore(),
});
