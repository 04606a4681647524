import { getTimeZoneOptions } from '../utils/companyOptions';

afterEach(() => jest.restoreAllMocks());

test('a phone that reports Asia/Calcutta is offered Kolkata as its own zone', () => {
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Asia/Calcutta' });

  const actual = getTimeZoneOptions().filter(option => option.description);

  expect(actual).toEqual([
    {
      value: 'Asia/Kolkata',
      label: 'Kolkata',
      description: "This phone's time zone",
    },
  ]);
});
