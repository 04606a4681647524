import { ProductFormScreen } from './screens/ProductFormScreen';
import { ProductListScreen } from './screens/ProductListScreen';

export const productRoutes = [
  { name: 'ProductList', component: ProductListScreen },
  {
    name: 'ProductForm',
    component: ProductFormScreen,
    options: { presentation: 'modal' },
  },
];
