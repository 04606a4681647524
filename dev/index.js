import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import { getApiBaseUrl } from './getApiBaseUrl';
import { emulateFontScale } from './preview/emulateFontScale';

if (Platform.OS === 'web') {
  emulateFontScale();
}

// Each set of adapters fails to load on the other's platform.
const createServices =
  Platform.OS === 'web'
    ? require('./preview/createPreviewServices').createPreviewServices
    : require('../src/services/createDeviceServices').createDeviceServices;

const services = createServices(getApiBaseUrl());

registerRootComponent(() => <App services={services} />);
