import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useApprovalCounts } from '../features/approvals/hooks/useApprovalCounts';
import { usePushEvents } from '../features/notifications/hooks/usePushEvents';
import { useSession } from '../hooks/useSession';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';
import { useRecordLinks } from './useRecordLinks';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  const { user } = useSession();
  const badgeCounts = { Approvals: useApprovalCounts().counts.all };
  usePushEvents();
  useRecordLinks();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[user.role].map(
        ({ name, title = name, icon, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ title, iconName: icon, tabBarBadge: badgeCounts[name] }}
          />
        ),
      )}
    </Tabs.Navigator>
  );
}
