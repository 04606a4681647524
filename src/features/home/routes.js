import { AttentionScreen } from './screens/AttentionScreen';

export const homeRoutes = [{ name: 'Attention', component: AttentionScreen }];
