import { DealerPickerScreen } from './screens/DealerPickerScreen';
import { RejectRecordScreen } from './screens/RejectRecordScreen';

const options = { presentation: 'modal' };

export const recordRoutes = [
  { name: 'DealerPicker', component: DealerPickerScreen, options },
  { name: 'RejectRecord', component: RejectRecordScreen, options },
];
