import * as ImagePicker from 'expo-image-picker';
import { photoExists, shrinkPhoto } from './local-photo';

export type PhotoOrigin = 'camera' | 'library';

/** Where photos come from. All of them are local URIs. */
export interface PhotoSource {
  /** The originals, or none if the user backed out. A browser ignores the limit. */
  pick(origin: PhotoOrigin, limit: number): Promise<string[] | 'denied'>;
  /** The originals that were picked after Android had ended the app to make room for its camera. */
  recover(): Promise<string[]>;
  /** An upright JPEG of an original, small enough to send. Rejects what isn't a photo. */
  shrink(uri: string): Promise<string>;
  /** A phone may empty its cache folder, and a browser forgets a photo on reloading. */
  exists(uri: string): Promise<boolean>;
}

const urisIn = ({ assets }: ImagePicker.ImagePickerResult): string[] =>
  assets?.map(({ uri }) => uri) ?? [];

export const devicePhotoSource: PhotoSource = {
  shrink: shrinkPhoto,
  exists: photoExists,

  async pick(origin, limit) {
    // The system's own picker needs no permission.
    if (origin === 'library') {
      const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
      return urisIn(await ImagePicker.launchImageLibraryAsync(options));
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return urisIn(await ImagePicker.launchCameraAsync({ cameraType: ImagePicker.CameraType.back }));
  },

  async recover() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? urisIn(result) : [];
  },
};
