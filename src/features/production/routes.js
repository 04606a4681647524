import { ProductionBoardScreen } from './screens/ProductionBoardScreen';
import { ProductionTotalsScreen } from './screens/ProductionTotalsScreen';
import { StageChangeScreen } from './screens/StageChangeScreen';

export const productionRoutes = [
  { name: 'ProductionBoard', component: ProductionBoardScreen },
  { name: 'ProductionTotals', component: ProductionTotalsScreen },
  {
    name: 'StageChange',
    component: StageChangeScreen,
    options: { presentation: 'modal' },
  },
];
