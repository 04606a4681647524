import { ExpenseDetailScreen } from './screens/ExpenseDetailScreen';
import { ExpenseFormScreen } from './screens/ExpenseFormScreen';
import { ExpenseListScreen } from './screens/ExpenseListScreen';
import { ReceiptViewerScreen } from './screens/ReceiptViewerScreen';

export const expenseRoutes = [
  { name: 'ExpenseList', component: ExpenseListScreen },
  { name: 'ExpenseDetail', component: ExpenseDetailScreen },
  { name: 'ExpenseForm', component: ExpenseFormScreen },
  {
    name: 'ReceiptViewer',
    component: ReceiptViewerScreen,
    // A sheet's swipe to dismiss would take the pan of a zoomed photo.
    options: { presentation: 'fullScreenModal' },
  },
];
