export const DEFAULT_CURRENCY = 'INR';
export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

export const CURRENCY_OPTIONS = [
  ['INR', 'Indian rupee'],
  ['BDT', 'Bangladeshi taka'],
  ['NPR', 'Nepalese rupee'],
  ['LKR', 'Sri Lankan rupee'],
  ['PKR', 'Pakistani rupee'],
  ['AED', 'UAE dirham'],
  ['KES', 'Kenyan shilling'],
  ['NGN', 'Nigerian naira'],
  ['ZAR', 'South African rand'],
  ['BRL', 'Brazilian real'],
  ['AUD', 'Australian dollar'],
  ['EUR', 'Euro'],
  ['GBP', 'Pound sterling'],
  ['USD', 'US dollar'],
].map(([code, name]) => ({ value: code, label: `${name} (${code})` }));

const COMMON_TIME_ZONES = [
  DEFAULT_TIME_ZONE,
  'Asia/Dhaka',
  'Asia/Kathmandu',
  'Asia/Colombo',
  'Asia/Karachi',
  'Asia/Dubai',
  'Africa/Nairobi',
  'Africa/Lagos',
  'Africa/Johannesburg',
  'America/Sao_Paulo',
  'Australia/Sydney',
  'Europe/Berlin',
  'Europe/London',
  'America/Chicago',
];

// Some platforms report a zone under its former name.
const CURRENT_ZONE_NAMES = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
};

/** The common zones and the phone's own, so that a company anywhere finds its zone. */
export function getTimeZoneOptions() {
  const reportedName = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const deviceTimeZone = CURRENT_ZONE_NAMES[reportedName] ?? reportedName;
  const timeZones = new Set([
    DEFAULT_TIME_ZONE,
    deviceTimeZone,
    ...COMMON_TIME_ZONES,
  ]);
  return [...timeZones].map(timeZone => ({
    value: timeZone,
    label: timeZone.split('/').pop().replaceAll('_', ' '),
    description:
      timeZone === deviceTimeZone ? "This phone's time zone" : undefined,
  }));
}
