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
    startListening(options) {
      if (isPermissionGranted) {
        session = options;
      } else {
        options.onError('permission_denied');
      }
      return function cancelListening() {
        session = null;
      };
    },
    getSession: () => session,
    setPermissionGranted(value) {
      isPermissionGranted = value;
    },
    emitPartial: transcript => session.onPartial(transcript),
    emitLevel: level => session.onLevel(level),
    emitResult: transcripts => takeSession().onResult(transcripts),
    emitError: code => takeSession().onError(code),
  };
}
