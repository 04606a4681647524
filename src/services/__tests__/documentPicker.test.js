import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPTIONS = { mimeTypes: ['text/csv'] };

test('gives a document without a MIME type a generic one', async () => {
  const asset = { uri: 'file:///cache/1.csv', name: 'dealers.csv', size: 90 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const actual = await documentPicker.pickDocument(OPTIONS);

  expect(actual).toEqual({ ...asset, type: 'application/octet-stream' });
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument(OPTIONS)).toBeNull();
});
