import { getPhoneUrl } from '../utils/phoneUrl';

test.each([
  ['+91 98220 12345', 'tel:+919822012345'],
  ['(0253) 231-4567', 'tel:02532314567'],
  ['98220 12345 / 0253 2314567', 'tel:9822012345'],
  ['', null],
  ['ask Suresh', null],
])('the phone "%s" gives %s', (phone, expected) => {
  expect(getPhoneUrl(phone)).toBe(expected);
});
