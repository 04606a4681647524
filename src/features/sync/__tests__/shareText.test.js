import { buildOrder, buildUser } from '../../../../test/fixtures';
import { createFormatters } from '../../../hooks/useFormatters';
import { buildShareText } from '../utils/shareText';

const user = buildUser();

test.each([
  [{ status: 'pending', error: null }, false],
  [{ status: 'sending', error: null }, true],
  [{ status: 'failed', error: { status: 422 } }, false],
  [{ status: 'failed', error: { status: 500 } }, true],
  [{ status: 'failed', error: { code: 'suspended' } }, true],
])('the text of %j warns of a second copy: %s', (state, expected) => {
  const entry = {
    kind: 'record',
    entityType: 'order',
    method: 'POST',
    preview: buildOrder(),
    queuedAt: '2026-03-09T05:00:00Z',
    ...state,
  };

  const text = buildShareText(user, [entry], createFormatters(user.company));

  expect(text.includes('May already have reached head office')).toBe(expected);
});
