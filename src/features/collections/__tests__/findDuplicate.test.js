import { buildCollection } from '../../../../test/fixtures';
import { findDuplicate } from '../utils/findDuplicate';

const earlier = buildCollection({ reference: 'CHQ 004512' });

function buildInput(overrides) {
  return {
    id: 'new-collection',
    dealerId: earlier.dealerId,
    amount: 1,
    reference: '',
    collectedOn: '2026-03-20',
    ...overrides,
  };
}

test('a reference matches whatever its case and spacing', () => {
  const actual = findDuplicate(buildInput({ reference: 'chq  004512' }), [
    earlier,
  ]);

  expect(actual).toEqual({ collection: earlier, match: 'reference' });
});

test('the same amount on the same date matches', () => {
  const { amount, collectedOn } = earlier;

  const actual = findDuplicate(buildInput({ amount, collectedOn }), [earlier]);

  expect(actual).toEqual({ collection: earlier, match: 'amount_and_date' });
});

test.each([
  ['a part of the reference', { reference: 'CHQ 0045' }, {}],
  ['two blank references', {}, { reference: '' }],
  ['the same amount on another date', { amount: earlier.amount }, {}],
  ['another dealer', { reference: earlier.reference, dealerId: 'other' }, {}],
  [
    'the edited collection',
    { reference: earlier.reference, id: earlier.id },
    {},
  ],
  ['a rejected one', { reference: earlier.reference }, { status: 'rejected' }],
])('%s is no duplicate', (_name, input, candidate) => {
  const actual = findDuplicate(buildInput(input), [
    { ...earlier, ...candidate },
  ]);

  expect(actual).toBeUndefined();
});
