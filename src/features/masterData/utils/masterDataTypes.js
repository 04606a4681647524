/** The lists that admins maintain. */
export const MASTER_DATA_TYPES = {
  user: {
    path: '/users',
    noun: 'user',
    label: 'User',
    pluralLabel: 'Users',
    icon: 'people-outline',
    formRoute: 'UserForm',
  },
  dealer: {
    path: '/dealers',
    noun: 'dealer',
    label: 'Dealer',
    pluralLabel: 'Dealers',
    icon: 'storefront-outline',
    formRoute: 'DealerForm',
  },
  product: {
    path: '/products',
    noun: 'product',
    label: 'Product',
    pluralLabel: 'Products',
    icon: 'cube-outline',
    formRoute: 'ProductForm',
  },
  vehicle: {
    path: '/vehicles',
    noun: 'vehicle',
    label: 'Vehicle',
    pluralLabel: 'Vehicles',
    icon: 'car-outline',
    formRoute: 'VehicleForm',
  },
};
