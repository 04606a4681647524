import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildDealer,
  buildOrder,
  buildPage,
  buildUser,
} from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

const ORDERS = [
  buildOrder({ number: 'ORD-2026-00042', dealerName: 'Green Valley Agro' }),
  buildOrder({ number: 'ORD-2026-00043', dealerName: 'Sunrise Seeds' }),
];

function searchOrders({ query: { q = '' } }) {
  return buildPage(
    ORDERS.filter(({ number, dealerName }) =>
      `${number}\n${dealerName}`.toLowerCase().includes(q.toLowerCase()),
    ),
  );
}

async function openOrders({ routes, services } = {}) {
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: { 'GET /orders': searchOrders, ...routes },
    services,
  });
  await phone.user.press(await screen.findByRole('tab', { name: 'Orders' }));
  await screen.findByText('Sunrise Seeds');
  return phone;
}

async function startListening({ user, services }) {
  await user.press(screen.getByRole('button', { name: 'Search by voice' }));
  await screen.findByText('Listening…');
  return services.speechRecognition;
}

async function speak(phone, transcripts) {
  const recognizer = await startListening(phone);
  await act(async () => recognizer.emitResult(transcripts));
}

function emitAppState(state) {
  AppState.addEventListener.mock.calls
    .filter(([eventName]) => eventName === 'change')
    .forEach(([, listener]) => listener(state));
}

function getSearchBox() {
  return screen.getByLabelText('Search');
}

test('shows the partial transcript while listening', async () => {
  const recognizer = await startListening(await openOrders());

  act(() => recognizer.emitPartial('Green Val'));

  expect(await screen.findByText('Green Val')).toBeOnTheScreen();
});

test('passes dealer and product names as hints', async () => {
  const recognizer = await startListening(await openOrders());

  expect(recognizer.getSession().hints).toEqual(
    expect.arrayContaining(['Sunrise Seeds', 'Zinc sulphate']),
  );
});

test('Cancel releases the microphone', async () => {
  const phone = await openOrders();
  const recognizer = await startListening(phone);

  await phone.user.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(recognizer.getSession()).toBeNull();
});

test('leaving the app releases the microphone', async () => {
  AppState.addEventListener.mockClear();
  const recognizer = await startListening(await openOrders());

  await act(async () => emitAppState('background'));

  expect(recognizer.getSession()).toBeNull();
});

test("listens after Android's permission dialog has backgrounded the app", async () => {
  AppState.addEventListener.mockClear();
  const phone = await openOrders();
  phone.services.speechRecognition.requestPermission = async () => {
    emitAppState('background');
    return true;
  };

  const recognizer = await startListening(phone);

  expect(recognizer.getSession()).not.toBeNull();
});

test('starting to listen stops playback', async () => {
  const phone = await openOrders();
  phone.services.textToSpeech.speak('Order');

  await startListening(phone);

  expect(phone.services.textToSpeech.isSpeaking()).toBe(false);
});

test("Home's Find order tile listens at once", async () => {
  const { user } = await renderApp({ signedInAs: buildUser() });

  await user.press(await screen.findByRole('button', { name: 'Find order' }));

  expect(await screen.findByText('Listening…')).toBeOnTheScreen();
});

test('finds a collection by its spoken number', async () => {
  const phone = await renderApp({ signedInAs: buildUser() });
  await phone.user.press(
    await screen.findByRole('tab', { name: 'Collections' }),
  );

  await speak(phone, ['collection 2027 17']);

  expect(getSearchBox()).toHaveDisplayValue('COL-2027-00017');
});

test('a late answer from the server does not replace typed text', async () => {
  const phone = await openOrders();
  let releaseResponses;
  const gate = new Promise(resolve => {
    releaseResponses = resolve;
  });
  phone.api.on('GET /orders', request =>
    gate.then(() => searchOrders(request)),
  );
  await speak(phone, ['Some rice seeds', 'Sunrise Seeds']);
  await phone.user.paste(getSearchBox(), 'green');

  await act(async () => releaseResponses());

  expect(getSearchBox()).toHaveDisplayValue('green');
});

test('finds an order by its spoken number, offline', async () => {
  const phone = await openOrders();
  await phone.setOnline(false);

  await speak(phone, ['order number 42']);

  await waitFor(() =>
    expect(screen.queryByText('Sunrise Seeds')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Green Valley Agro')).toBeOnTheScreen();
});

test('takes an alternative when the best transcript matches nothing', async () => {
  await speak(await openOrders(), ['Some rice seeds', 'Sunrise Seeds']);

  await waitFor(() =>
    expect(getSearchBox()).toHaveDisplayValue('Sunrise Seeds'),
  );
});

test('keeps the best transcript when only the server has its match', async () => {
  const phone = await openOrders();
  const oldOrder = buildOrder({ number: 'ORD-2025-00007' });
  phone.api.on('GET /orders', request =>
    request.query.q === '00007' ? buildPage([oldOrder]) : searchOrders(request),
  );

  await speak(phone, ['order 7', 'order 42']);

  await screen.findByText(/ORD-2025-00007/);
  expect(getSearchBox()).toHaveDisplayValue('00007');
});

test('keeps the name of a dealer who has no orders', async () => {
  const phone = await openOrders({
    routes: {
      'GET /dealers': buildPage([buildDealer({ name: 'Sunrise Agro' })]),
    },
  });

  await speak(phone, ['Sunrise Agro', 'Sunrise']);

  await screen.findByText('No matches');
  expect(getSearchBox()).toHaveDisplayValue('Sunrise Agro');
});

test('offers the closest name, and searches it on a tap', async () => {
  const phone = await openOrders();
  await speak(phone, ['green wally aggro']);
  await screen.findByText('Did you mean Green Valley Agro?');

  await phone.user.press(screen.getByRole('button', { name: 'Yes, search' }));

  expect(getSearchBox()).toHaveDisplayValue('Green Valley Agro');
});

test.each([
  ['no_speech', "Didn't catch that"],
  ['network_required', /needs a connection/],
  ['unavailable', /isn't available on this phone/],
  ['language_unavailable', /can't recognise your voice search language/],
])('explains the error %s', async (errorCode, expected) => {
  const recognizer = await startListening(await openOrders());

  act(() => recognizer.emitError(errorCode));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const { user, services } = await openOrders({
    services: { openSettings: jest.fn() },
  });
  services.speechRecognition.setPermissionGranted(false);
  await user.press(screen.getByRole('button', { name: 'Search by voice' }));

  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(services.openSettings).toHaveBeenCalled();
});

test('listens in the language chosen in the profile', async () => {
  const phone = await renderApp({ signedInAs: buildUser() });
  await phone.user.press(screen.getByLabelText('Open profile'));
  await phone.user.press(await screen.findByLabelText(/Voice search language/));
  await phone.user.press(await screen.findByRole('radio', { name: 'Marathi' }));
  await phone.restart();
  await phone.user.press(await screen.findByRole('tab', { name: 'Orders' }));

  const recognizer = await startListening(phone);

  expect(recognizer.getSession().language).toBe('mr-IN');
});
