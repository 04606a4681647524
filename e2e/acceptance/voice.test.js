import { act, screen, waitFor } from '@testing-library/react-native';
import { startCompany } from '../support/company';
import { launchApp } from './launchApp';

/** Signs in a rep who has ordered from two dealers, and opens the order list. */
async function openOrderList() {
  const company = await startCompany();
  const rep = await company.createUser({ role: 'rep' });
  const product = await company.createProduct({
    name: 'Urea 50 kg bag',
    unitPrice: 920,
  });
  const [order] = await Promise.all(
    ['Green Valley Agro', 'Sunrise Seeds'].map(async name =>
      company.createOrder(rep, {
        dealer: await company.createDealer({ name }),
        lines: [{ product, qty: 20 }],
        status: 'approved',
      }),
    ),
  );
  const phone = await launchApp(company.server, { signedInAs: rep });
  await phone.user.press(await screen.findByRole('tab', { name: 'Orders' }));
  await screen.findByText('Sunrise Seeds');
  return { phone, order };
}

async function pressButton(phone, name) {
  await phone.user.press(await screen.findByRole('button', { name }));
}

async function expectOnlyGreenValley() {
  await waitFor(() =>
    expect(screen.queryByText('Sunrise Seeds')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Green Valley Agro')).toBeOnTheScreen();
}

test("check 10: saying a dealer's name lists only that dealer's orders", async () => {
  const { phone } = await openOrderList();

  await pressButton(phone, 'Search by voice');
  await screen.findByText('Listening…');
  await act(async () =>
    phone.services.speechRecognition.emitResult(['Green Valley Agro.']),
  );

  await expectOnlyGreenValley();
});

test('check 10: with permission denied, a message shows and typed search works', async () => {
  const { phone } = await openOrderList();
  phone.services.speechRecognition.setPermissionGranted(false);

  await pressButton(phone, 'Search by voice');
  expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen();
  await phone.user.type(screen.getByLabelText('Search'), 'green');

  await expectOnlyGreenValley();
});

test("check 11: a cached order's summary is spoken in airplane mode", async () => {
  const { phone, order } = await openOrderList();
  await phone.setOnline(false);

  await phone.user.press(screen.getByText('Green Valley Agro'));
  await pressButton(phone, 'Play summary');

  expect(phone.services.textToSpeech.spokenTexts).toEqual([
    `Order ${order.number} for Green Valley Agro, 1 item: Urea 50 kg bag, 20 units. Total 18,400. Status approved.`,
  ]);
});
