// Scenarios run in the first. What they scroll into view there stays visible in a larger one.
export const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
