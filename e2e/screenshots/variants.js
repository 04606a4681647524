const SMALL_VIEWPORT = { width: 320, height: 640 };
const MEDIUM_VIEWPORT = { width: 390, height: 844 };
const LARGE_VIEWPORT = { width: 430, height: 932 };

// Scenarios run in the first. What they scroll into view there stays visible in a larger one.
const ALL_VARIANTS = [
  { name: 'light-320', viewport: SMALL_VIEWPORT, colorScheme: 'light' },
  { name: 'dark-320', viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { name: 'dark-390', viewport: MEDIUM_VIEWPORT, colorScheme: 'dark' },
  { name: 'light-390', viewport: MEDIUM_VIEWPORT, colorScheme: 'light' },
  { name: 'light-430', viewport: LARGE_VIEWPORT, colorScheme: 'light' },
  // Last, because the font scale is not reset.
  {
    name: 'large-text-390',
    viewport: MEDIUM_VIEWPORT,
    colorScheme: 'light',
    fontScale: 2,
  },
];

const selectedNames = process.env.VARIANTS?.split(',');

export const VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);
