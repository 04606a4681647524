import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { fileStorage } from '../fileStorage';

// expo-file-system runs on the in-memory native module that it ships for tests.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const DOWNLOAD = {
  url: 'https://api.example.com/exports/orders',
  token: 'session-token',
  name: 'orders.xlsx',
};

function createPickedFile() {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.jpg`);
  file.write('photo bytes');
  return { uri: file.uri, name: 'photo.jpg', type: 'image/jpeg', size: 11 };
}

afterEach(() => jest.restoreAllMocks());

test("a stored file outlives the picker's temporary file", async () => {
  const pickedFile = createPickedFile();

  const storedFile = await fileStorage.saveFile(pickedFile);
  new File(pickedFile.uri).delete();

  const actual = await new File(fileStorage.getFileUri(storedFile)).text();
  expect(actual).toBe('photo bytes');
});

test("a stored file does not record the app's directory", async () => {
  const storedFile = await fileStorage.saveFile(createPickedFile());

  expect(JSON.stringify(storedFile)).not.toContain(Paths.document.uri);
});

test('deleting a file twice leaves it deleted', async () => {
  const storedFile = await fileStorage.saveFile(createPickedFile());

  await fileStorage.deleteFile(storedFile);
  await fileStorage.deleteFile(storedFile);

  expect(new File(fileStorage.getFileUri(storedFile)).exists).toBe(false);
});

test('a cached file is found by its name', async () => {
  await fileStorage.cacheFile(createPickedFile(), 'found.jpg');

  const { uri } = await fileStorage.findCachedFile('found.jpg');

  expect(await new File(uri).text()).toBe('photo bytes');
});

test('a cleared file is not found', async () => {
  await fileStorage.cacheFile(createPickedFile(), 'cleared.jpg');

  await fileStorage.clearCachedFiles();

  expect(await fileStorage.findCachedFile('cleared.jpg')).toBeNull();
});

test("an upload is a file part that React Native's networking can send", async () => {
  jest.spyOn(global, 'FormData').mockImplementation(() => new NativeFormData());
  const storedFile = await fileStorage.saveFile(createPickedFile());

  const formData = await fileStorage.createFormData(storedFile);

  expect(formData.getParts()).toMatchObject([
    {
      fieldName: 'file',
      uri: fileStorage.getFileUri(storedFile),
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

test('an upload of a missing file fails before it is sent', async () => {
  await expect(
    fileStorage.createFormData({ key: 'deleted.jpg' }),
  ).rejects.toMatchObject({ code: 'file_missing' });
});

test('a download carries the bearer token', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await fileStorage.downloadFile(DOWNLOAD);

  const [, , options] = download.mock.calls[0];
  expect(options.headers).toEqual({ Authorization: 'Bearer session-token' });
});

test('a download without a Content-Length reports no total', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (url, destination, options) => {
      options.onProgress({ bytesWritten: 512, totalBytes: -1 });
      return destination;
    });
  const onProgress = jest.fn();

  await fileStorage.downloadFile({ ...DOWNLOAD, onProgress });

  expect(onProgress).toHaveBeenCalledWith({
    loadedBytes: 512,
    totalBytes: null,
  });
});

test.each([
  ['Android', 'Unable to download a file: response has status: 403', 403],
  ['iOS', 'Unable to download a file: response has status 404', 404],
  ['a lost connection', 'The request timed out.', undefined],
])('a failed download has the status from %s', async (_, message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  await expect(fileStorage.downloadFile(DOWNLOAD)).rejects.toMatchObject({
    code: 'download_failed',
    status,
  });
});
