import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { speechRecognition } from '../speechRecognition';

jest.mock('expo-speech-recognition', () => {
  const { EventEmitter } = require('expo');
  return { ExpoSpeechRecognitionModule: new EventEmitter() };
});

function startListening() {
  const listeners = {
    onPartial: jest.fn(),
    onLevel: jest.fn(),
    onResult: jest.fn(),
    onError: jest.fn(),
  };
  const cancel = speechRecognition.startListening({
    language: 'hi-IN',
    hints: ['Green Valley Agro'],
    ...listeners,
  });
  return { ...listeners, cancel };
}

function emitResult(transcripts, isFinal) {
  const results = transcripts.map(transcript => ({ transcript }));
  recognizer.emit('result', { results, isFinal });
}

beforeEach(() => {
  Object.assign(recognizer, {
    isRecognitionAvailable: () => true,
    start: jest.fn(),
    abort: jest.fn(),
  });
});

test('passes the language and the hints to the recognizer', () => {
  startListening();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({
      lang: 'hi-IN',
      contextualStrings: ['Green Valley Agro'],
    }),
  );
});

test('reports the final alternatives once, when the session ends', () => {
  const { onResult } = startListening();

  recognizer.emit('start');
  emitResult(['Green'], false);
  emitResult([' Green Valley', 'Green Wally'], true);
  recognizer.emit('end');

  expect(onResult.mock.calls).toEqual([[['Green Valley', 'Green Wally']]]);
});

test('keeps a partial result that Android follows with no match', () => {
  const { onResult } = startListening();

  recognizer.emit('start');
  emitResult(['urea'], false);
  recognizer.emit('error', { error: 'no-speech' });
  recognizer.emit('end');

  expect(onResult.mock.calls).toEqual([[['urea']]]);
});

test('reports no speech when the session ends with an empty result', () => {
  const { onError } = startListening();

  recognizer.emit('start');
  emitResult([''], true);
  recognizer.emit('end');

  expect(onError.mock.calls).toEqual([['no_speech']]);
});

test.each([
  ['no-speech', 'no_speech'],
  ['speech-timeout', 'no_speech'],
  ['not-allowed', 'permission_denied'],
  ['network', 'network_required'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'language_unavailable'],
  ['busy', 'failed'],
])('reports the error %s once, as %s', (error, expected) => {
  const { onError } = startListening();

  recognizer.emit('start');
  recognizer.emit('error', { error });
  recognizer.emit('end');

  expect(onError.mock.calls).toEqual([[expected]]);
});

test('does not start on a phone without a recognizer', () => {
  recognizer.isRecognitionAvailable = () => false;

  const { onError } = startListening();

  expect(onError).toHaveBeenCalledWith('unavailable');
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('cancelling releases the microphone and reports nothing', () => {
  const { cancel, onResult } = startListening();
  recognizer.emit('start');
  emitResult(['urea'], false);

  cancel();
  recognizer.emit('end');

  expect(recognizer.abort).toHaveBeenCalled();
  expect(onResult).not.toHaveBeenCalled();
});

test("a cancelled session's late events do not end the next one", () => {
  startListening().cancel();
  const { onError } = startListening();

  recognizer.emit('error', { error: 'aborted' });
  recognizer.emit('end');

  expect(onError).not.toHaveBeenCalled();
});

test.each([
  [-2, 0],
  [5, 0.5],
  [10, 1],
])('reports the volume %d as the level %d', (value, expected) => {
  const { onLevel } = startListening();

  recognizer.emit('volumechange', { value });

  expect(onLevel).toHaveBeenCalledWith(expected);
});
