import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  { status: 'picked'; temporaryUri: string } | { status: 'cancelled' | 'permission_denied' };

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system library picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'permission_denied' };
      }
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset ? { status: 'picked', temporaryUri: asset.uri } : { status: 'cancelled' };
    },
  };
}
