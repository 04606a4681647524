import { listSpokenQueries } from '../utils/spokenQueries';

test.each([
  ['Green Valley Agro.', 'Green Valley Agro'],
  ['राम एग्रो।', 'राम एग्रो'],
  ['Show me orders for Green Valley?', 'Green Valley'],
  ["Sunrise Seeds's orders", 'Sunrise Seeds'],
  ['NPK 19:19:19', 'NPK 19:19:19'],
  ['Seven Hills Agro', 'Seven Hills Agro'],
  ['order number 42', '00042'],
  ['Find order no. 42.', '00042'],
  ['Order #1,042', '01042'],
  ['order number forty-two', '00042'],
  ['order seven', '00007'],
  ['ऑर्डर नंबर ४२', '00042'],
  ['order 2027', '02027'],
  ['order 123456', '123456'],
  ['O R D 2027 00042', 'ORD-2027-00042'],
  ['O.R.D. dash 2027 dash 42', 'ORD-2027-00042'],
  ['ORD 202700042', 'ORD-2027-00042'],
  ['ORD 2027 zero zero zero four two', 'ORD-2027-00042'],
])('%p searches orders for %p', (transcript, expected) => {
  const [actual] = listSpokenQueries([transcript], 'order');

  expect(actual).toBe(expected);
});

test('a collection number takes its own prefix', () => {
  const [actual] = listSpokenQueries(['C O L 2027 17'], 'collection');

  expect(actual).toBe('COL-2027-00017');
});

test('bare digits may also be a reference', () => {
  expect(listSpokenQueries(['4831'], 'collection')).toEqual(['04831', '4831']);
});

test('alternatives keep their order, without repeats', () => {
  const actual = listSpokenQueries(
    ['Neem oil.', 'Neem oil', 'Name oil'],
    'order',
  );

  expect(actual).toEqual(['Neem oil', 'Name oil']);
});

test('punctuation alone gives no query', () => {
  expect(listSpokenQueries(['.'], 'order')).toEqual([]);
});
