import { ProductionBoardScreen } from './screens/ProductionBoardScreen';
import { StageChangeScreen } from './screens/StageChangeScreen';

export const productionRoutes = [
  { name: 'ProductionBoard', component: ProductionBoardScreen },
  {
    name: 'StageChange',
    component: StageChangeScreen,
    options: { presentation: 'modal' },
  },
];
