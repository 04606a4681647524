import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices(Constants.expoConfig.extra.apiBaseUrl);

registerRootComponent(() => <App services={services} />);
