import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function buildResponse(overrides) {
  const asset = {
    uri: 'file:///cache/photo',
    type: 'image/jpeg',
    fileSize: 310_000,
    width: 1200,
    height: 1600,
  };
  return { assets: [{ ...asset, ...overrides }] };
}

test('asks the picker to reduce and re-encode the photo', async () => {
  launchCamera.mockResolvedValue(buildResponse());

  await photoPicker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 1600,
    quality: 0.8,
  });
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])(
  'a converted photo reported as %s has the type %s',
  async (type, expected) => {
    launchImageLibrary.mockResolvedValue(buildResponse({ type }));

    expect((await photoPicker.choosePhoto()).type).toBe(expected);
  },
);

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.choosePhoto()).toBeNull();
});

test.each([
  ['left at full size', { width: 4032, height: 3024 }],
  ['that cannot be decoded', { width: -1, height: -1 }],
  ['that is a GIF', { type: 'image/gif' }],
])('refuses a photo %s', async (_, asset) => {
  launchImageLibrary.mockResolvedValue(buildResponse(asset));

  await expect(photoPicker.choosePhoto()).rejects.toMatchObject({
    code: 'unreadable_photo',
  });
});

test.each([
  ['permission', 'permission_denied'],
  ['camera_unavailable', 'camera_unavailable'],
  ['others', 'unreadable_photo'],
])('reports the error %s as %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code });
});
