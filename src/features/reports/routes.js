import { ReportGroupsScreen } from './screens/ReportGroupsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportRoutes = [
  { name: 'Reports', component: ReportsScreen },
  { name: 'ReportGroups', component: ReportGroupsScreen },
];
