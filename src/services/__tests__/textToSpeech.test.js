import { waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { createTextToSpeech } from '../textToSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ANDROID_MAX_LENGTH = 4000;
const LONG_TEXT = 'Water soluble fertiliser 19:19:19, 20 units. '.repeat(200);

async function waitForFirstUtterance() {
  await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
  const [, options] = Speech.speak.mock.calls[0];
  return options;
}

beforeEach(() => jest.resetAllMocks());

test('stops earlier speech instead of queueing behind it', async () => {
  createTextToSpeech().speak('Order');
  await waitForFirstUtterance();

  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

test('speaks all of a long text, in utterances that Android accepts', async () => {
  Speech.speak.mockImplementation((text, { onDone }) => onDone());

  await createTextToSpeech().speak(LONG_TEXT);

  const utterances = Speech.speak.mock.calls.map(([text]) => text);
  expect(utterances.join('')).toBe(LONG_TEXT);
  expect(Math.max(...utterances.map(text => text.length))).toBeLessThan(
    ANDROID_MAX_LENGTH,
  );
});

test('stopping drops the rest of a long text', async () => {
  const textToSpeech = createTextToSpeech();
  const speaking = textToSpeech.speak(LONG_TEXT);
  const { onStopped } = await waitForFirstUtterance();

  await textToSpeech.stop();
  onStopped();
  await speaking;

  expect(Speech.speak).toHaveBeenCalledTimes(1);
});

test('stops an utterance that starts after it was stopped', async () => {
  const textToSpeech = createTextToSpeech();
  textToSpeech.speak('Order');
  const { onStart } = await waitForFirstUtterance();
  await textToSpeech.stop();
  Speech.stop.mockClear();

  onStart();

  expect(Speech.stop).toHaveBeenCalled();
});

test('rejects when the phone has no speech engine', async () => {
  const error = new Error('No engine');
  Speech.speak.mockImplementation((text, { onError }) => onError(error));

  await expect(createTextToSpeech().speak('Order')).rejects.toBe(error);
});
