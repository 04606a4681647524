/** Creates a recognizer that hears what a test passes to its `emit` methods. */
export function createFakeSpeechRecognition() {
  let isPermissionGranted = true;
  let session = null;

  function takeSession() {
    const endedSession = session;
    session = null;
    return endedSession;
  }

  return {
    requestPermission: async () => isPermissionGranted,
    startListening(options) {
      session = options;
      return takeSession;
    },
    getSession: () => session,
    setPermissionGranted(value) {
      isPermissionGranted = value;
    },
    emitPartial: transcript => session.onPartial(transcript),
    emitResult: transcripts => takeSession().onResult(transcripts),
    emitError: code => takeSession().onError(code),
  };
}
