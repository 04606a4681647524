import { createTimeOrderedId } from '../ids';

test('an ID is the time, the version 7, and the random bits', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(0x017f22e279b0);

  const actual = createTimeOrderedId('919108f7-52d1-4cc3-98c4-dc0c0c07398f');

  expect(actual).toBe('017f22e2-79b0-7cc3-98c4-dc0c0c07398f');
});
