import { CollectionDetailScreen } from './screens/CollectionDetailScreen';
import { CollectionFormScreen } from './screens/CollectionFormScreen';
import { CollectionListScreen } from './screens/CollectionListScreen';
import { OrderPickerScreen } from './screens/OrderPickerScreen';

export const collectionRoutes = [
  { name: 'CollectionList', component: CollectionListScreen },
  { name: 'CollectionDetail', component: CollectionDetailScreen },
  { name: 'CollectionForm', component: CollectionFormScreen },
  {
    name: 'OrderPicker',
    component: OrderPickerScreen,
    options: { presentation: 'modal' },
  },
];
