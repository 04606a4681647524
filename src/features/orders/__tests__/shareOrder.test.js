import { screen, waitFor } from '@testing-library/react-native';

import { buildOrder, buildOrderLine } from '../../../../test/fixtures';
import { press } from '../../../../test/userActions';
import { openDetail } from './openDetail';

async function shareOrder({ services }) {
  await press('Share as PDF');
  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  return services.printing.documents[0];
}

test('an order is shared offline, under its number', async () => {
  const phone = await openDetail(buildOrder());
  await phone.setOnline(false);

  const { name, html } = await shareOrder(phone);

  expect(name).toBe('ORD-2026-00042.pdf');
  expect(html).toContain('₹2,505.00');
});

test('a submitted order says that it is not approved', async () => {
  const phone = await openDetail(buildOrder({ status: 'submitted' }));

  const { html } = await shareOrder(phone);

  expect(html).toContain('Head office has not approved this yet.');
});

test("a factory manager's PDF has quantities and no amount", async () => {
  const line = buildOrderLine({ unitPrice: undefined, lineTotal: undefined });
  const phone = await openDetail(
    buildOrder({ status: 'approved', lines: [line], subtotal: undefined }),
    'factory',
  );

  const { html } = await shareOrder(phone);

  expect(html).toContain('10 kg');
  expect(html).not.toMatch(/₹|Total|Unit price/);
});

test("a dealer's name cannot put a path into the file name", async () => {
  const phone = await openDetail(
    buildOrder({
      status: 'draft',
      number: null,
      dealerName: 'M/s Patil: Agro',
    }),
  );

  const { name } = await shareOrder(phone);

  expect(name).toBe('Order for M s Patil Agro.pdf');
});

test('a PDF that cannot be made is reported', async () => {
  const { services } = await openDetail(buildOrder());
  jest
    .spyOn(services.printing, 'createPdf')
    .mockRejectedValue(new Error('No space left on device'));

  await press('Share as PDF');

  expect(await screen.findByText(/Couldn't share the PDF/)).toBeOnTheScreen();
});

test('a second tap while the PDF is being made makes no second PDF', async () => {
  const { services } = await openDetail(buildOrder());
  const createPdf = jest
    .spyOn(services.printing, 'createPdf')
    .mockReturnValue(new Promise(() => {}));

  await press('Share as PDF');
  await press('Share as PDF');

  expect(createPdf).toHaveBeenCalledTimes(1);
});
