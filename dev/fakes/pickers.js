const WHITE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAMAAAAoyzS7AAAAA1BMVEX///+nxBvIAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==';

function unwrapResult(result) {
  if (result instanceof Error) {
    throw result;
  }
  return result;
}

/** Returns a valid PNG, or the file, null or Error given to `setNextPhoto`. */
export function createFakePhotoPicker(fileStorage) {
  const queuedResults = [];

  async function pickPhoto() {
    if (queuedResults.length > 0) {
      return unwrapResult(queuedResults.shift());
    }
    return fileStorage.createFile({
      name: 'receipt.png',
      type: 'image/png',
      content: Uint8Array.from(atob(WHITE_PIXEL_PNG), character =>
        character.charCodeAt(0),
      ),
    });
  }

  return {
    takePhoto: pickPhoto,
    choosePhoto: pickPhoto,
    setNextPhoto: result => queuedResults.push(result),
  };
}

/** Cancels, or returns the file or Error given to `setNextDocument`. */
export function createFakeDocumentPicker() {
  const queuedResults = [];

  return {
    pickDocument: async () => unwrapResult(queuedResults.shift() ?? null),
    setNextDocument: result => queuedResults.push(result),
  };
}
