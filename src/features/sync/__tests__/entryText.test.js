import { getDiscardQuestion } from '../utils/entryText';

function getDiscardMessage(error) {
  const entry = {
    kind: 'record',
    entityType: 'order',
    recordId: 'order-1',
    method: 'POST',
    error,
  };
  return getDiscardQuestion(entry, { entries: [entry], role: 'rep' }).message;
}

test('discarding a refused order says that head office does not have it', () => {
  const actual = getDiscardMessage({ status: 422, code: 'validation_failed' });

  expect(actual).toContain("Head office hasn't received it");
});

test('discarding after server errors says that head office may have the order', () => {
  const actual = getDiscardMessage({ status: 500, code: 'internal_error' });

  expect(actual).toContain('may already have reached head office');
});
