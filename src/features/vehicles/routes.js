import { VehicleDetailScreen } from './screens/VehicleDetailScreen';
import { VehicleFormScreen } from './screens/VehicleFormScreen';
import { VehicleListScreen } from './screens/VehicleListScreen';
import { VehiclePickerScreen } from './screens/VehiclePickerScreen';

const options = { presentation: 'modal' };

export const vehicleRoutes = [
  { name: 'VehicleList', component: VehicleListScreen },
  { name: 'VehicleDetail', component: VehicleDetailScreen },
  { name: 'VehicleForm', component: VehicleFormScreen, options },
  { name: 'VehiclePicker', component: VehiclePickerScreen, options },
];
