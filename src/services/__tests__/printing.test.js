import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { printing } from '../printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, `${crypto.randomUUID()}.pdf`);
    file.write(html);
    return { uri: file.uri };
  });
});

test.each([
  ['ORD-2027-00042.pdf', 'ORD-2027-00042.pdf'],
  ['../M/s Patil #2 100%.pdf', '..-M-s Patil -2 100-.pdf'],
  ['राम एग्रो.pdf', 'राम एग्रो.pdf'],
])('the PDF named %p is the cache file %p', async (name, expected) => {
  const { uri } = await printing.createPdf({ html: 'order', name });

  expect(decodeURI(uri)).toBe(Paths.cache.uri + expected);
});

test('a second PDF replaces an earlier one of the same name', async () => {
  await printing.createPdf({ html: 'submitted', name: 'order.pdf' });

  const pdf = await printing.createPdf({ html: 'approved', name: 'order.pdf' });

  expect(await new File(pdf.uri).text()).toBe('approved');
});
