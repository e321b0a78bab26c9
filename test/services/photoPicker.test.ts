import * as ImagePicker from 'expo-image-picker';

import { createPhotoPicker } from '@/services/photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///library.jpg' }] })),
}));

const { pickPhoto } = createPhotoPicker();

test.each([
  ['library', false, { status: 'picked', temporaryUri: 'file:///library.jpg' }],
  ['camera', true, { status: 'picked', temporaryUri: 'file:///camera.jpg' }],
  ['camera', false, { status: 'permission_denied' }],
])('the %s with camera permission %s', async (source, granted, expectedResult) => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await pickPhoto(source)).toEqual(expectedResult);
});

test('a dismissed picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});
