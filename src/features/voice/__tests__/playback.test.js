import { act, screen } from '@testing-library/react-native';

import { buildOrder, buildPage, buildUser } from '../../../../test/fixtures';
import { renderApp } from '../../../../test/renderApp';

async function openOrder() {
  const order = buildOrder();
  const phone = await renderApp({
    signedInAs: buildUser(),
    routes: { 'GET /orders': buildPage([order]), 'GET /orders/:id': order },
  });
  await phone.user.press(await screen.findByRole('tab', { name: 'Orders' }));
  await phone.user.press(await screen.findByText(order.dealerName));
  return { user: phone.user, speaker: phone.services.textToSpeech };
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test('a second tap stops the summary', async () => {
  const { user, speaker } = await openOrder();
  await user.press(await findButton('Play summary'));

  await user.press(await findButton('Stop summary'));

  expect(speaker.isSpeaking()).toBe(false);
});

test('leaving the screen stops the summary', async () => {
  const { user, speaker } = await openOrder();
  await user.press(await findButton('Play summary'));

  await user.press(await findButton('Back'));

  expect(speaker.isSpeaking()).toBe(false);
});

test('the button offers to play again when the summary ends', async () => {
  const { user, speaker } = await openOrder();
  await user.press(await findButton('Play summary'));

  await act(async () => speaker.finish());

  expect(await findButton('Play summary')).toBeOnTheScreen();
});

test('says so when the phone cannot speak', async () => {
  const { user, speaker } = await openOrder();
  jest.spyOn(speaker, 'speak').mockRejectedValue(new Error('No engine'));

  await user.press(await findButton('Play summary'));

  expect(await screen.findByText("Couldn't read this aloud")).toBeOnTheScreen();
});
