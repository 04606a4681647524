export const EXPENSE_CATEGORIES = {
  travel: { label: 'Travel', icon: 'bus-outline' },
  food: { label: 'Food', icon: 'restaurant-outline' },
  lodging: { label: 'Lodging', icon: 'bed-outline' },
  vehicle_maintenance: { label: 'Vehicle maintenance', icon: 'car-outline' },
  other: { label: 'Other', icon: 'pricetag-outline' },
};

export const SUBCATEGORY_LABELS = {
  engine_oil: 'Engine oil',
  brake_pad: 'Brake pad',
  tyre: 'Tyre',
  battery: 'Battery',
  service: 'Service',
  other: 'Other work',
};

/** "Engine oil, tyre" */
export function describeWork(subcategories) {
  return subcategories
    .map(subcategory => SUBCATEGORY_LABELS[subcategory])
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

/** Names the work done on a vehicle, or else the category. */
export function getExpenseTitle({ category, subcategories }) {
  return describeWork(subcategories) || EXPENSE_CATEGORIES[category].label;
}
