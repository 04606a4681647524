import { OrderDetailScreen } from './screens/OrderDetailScreen';
import { OrderFormScreen } from './screens/OrderFormScreen';
import { OrderListScreen } from './screens/OrderListScreen';
import { ProductPickerScreen } from './screens/ProductPickerScreen';

export const orderRoutes = [
  { name: 'OrderList', component: OrderListScreen },
  { name: 'OrderDetail', component: OrderDetailScreen },
  { name: 'OrderForm', component: OrderFormScreen },
  {
    name: 'ProductPicker',
    component: ProductPickerScreen,
    options: { presentation: 'modal' },
  },
];
