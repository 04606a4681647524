import { SyncScreen } from './screens/SyncScreen';

export const syncRoutes = [{ name: 'Sync', component: SyncScreen }];
