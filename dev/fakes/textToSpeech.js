/** Creates a speaker that keeps speaking until `stop` or `finish` is called. */
export function createFakeTextToSpeech() {
  const spokenTexts = [];
  let resolveUtterance = null;

  function endUtterance() {
    resolveUtterance?.();
    resolveUtterance = null;
  }

  return {
    speak(text) {
      endUtterance();
      spokenTexts.push(text);
      return new Promise(resolve => {
        resolveUtterance = resolve;
      });
    },
    stop: async () => endUtterance(),
    finish: endUtterance,
    isSpeaking: () => resolveUtterance !== null,
    spokenTexts,
  };
}
