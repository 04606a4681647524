import { captureScreen } from './captureScreen';

function captureVoiceSearch(title, speech, expectedText) {
  captureScreen(title, { as: 'rep' }, async ({ page, app }) => {
    await page.evaluate(value => {
      globalThis.previewSpeech = value;
    }, speech);
    await app.openTab('Orders');
    await app.press('Search by voice');
    await page.getByText(expectedText).waitFor();
  });
}

captureVoiceSearch('listening', {}, 'Listening…');
captureVoiceSearch(
  'partial transcript',
  { partial: 'Green Vall' },
  /^Green Vall$/,
);
captureVoiceSearch(
  'suggestion',
  { transcripts: ['green wally aggro'] },
  'Did you mean',
);
captureVoiceSearch(
  'nothing heard',
  { errorCode: 'no_speech' },
  "Didn't catch that",
);
captureVoiceSearch(
  'permission denied',
  { errorCode: 'permission_denied' },
  'needs the microphone',
);
captureVoiceSearch(
  'needs a connection',
  { errorCode: 'network_required' },
  'needs a connection',
);
captureVoiceSearch(
  'language unavailable',
  { errorCode: 'language_unavailable' },
  'voice search language',
);

captureScreen('playing a summary', { as: 'rep' }, async ({ app }) => {
  await app.openTab('Orders');
  await app.press(/ORD-/);
  await app.press('Play summary');
});

captureScreen('languages', { as: 'rep' }, async ({ app }) => {
  await app.press('Open profile');
  await app.press('Voice search language');
});
