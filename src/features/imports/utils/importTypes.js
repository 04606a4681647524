export const IMPORT_TYPES = {
  dealers: {
    noun: 'dealer',
    icon: 'storefront-outline',
    requiredColumns: ['Name', 'Region'],
    optionalColumns: ['Phone', 'Credit limit', 'Rep email', 'Opening balance'],
    matchingRule:
      'A dealer with the same name and region is updated. Empty cells keep what is already saved.',
  },
  products: {
    noun: 'product',
    icon: 'cube-outline',
    requiredColumns: ['Name', 'Unit', 'Unit price'],
    optionalColumns: [],
    matchingRule:
      'A product with the same name and unit gets the new price. Units are kg, L or bag.',
  },
};

export const CHANGE_FIELDS = {
  phone: { label: 'Phone' },
  creditLimit: { label: 'Credit limit', isAmount: true },
  rep: { label: 'Rep' },
  openingBalance: { label: 'Opening balance', isAmount: true },
  unitPrice: { label: 'Unit price', isAmount: true },
};

export const LIMITS_TEXT = 'up to 10 MB and 50,000 rows';
