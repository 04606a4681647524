import { AdjustmentFormScreen } from './screens/AdjustmentFormScreen';
import { DealerAccountScreen } from './screens/DealerAccountScreen';
import { DealerFormScreen } from './screens/DealerFormScreen';
import { DealerListScreen } from './screens/DealerListScreen';

export const dealerRoutes = [
  { name: 'DealerList', component: DealerListScreen },
  { name: 'DealerAccount', component: DealerAccountScreen },
  {
    name: 'DealerForm',
    component: DealerFormScreen,
    options: { presentation: 'modal' },
  },
  {
    name: 'AdjustmentForm',
    component: AdjustmentFormScreen,
    options: { presentation: 'modal' },
  },
];
