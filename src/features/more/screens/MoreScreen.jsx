import { Fragment } from 'react';
import {
  CardList,
  CardRow,
  Screen,
  ScreenScroll,
  SectionHeader,
} from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { SyncBanner } from '../../sync/components/SyncBanner';

const SECTIONS = [
  {
    title: 'Business',
    links: [
      {
        title: 'Expenses',
        subtitle: 'Claims from the field',
        icon: 'car-outline',
        routeName: 'ExpenseList',
      },
      {
        title: 'Production',
        subtitle: 'Approved orders by stage',
        icon: 'construct-outline',
        routeName: 'ProductionBoard',
        requiredRole: 'superadmin',
      },
      {
        title: 'Reports',
        subtitle: 'Totals, trends and exports',
        icon: 'bar-chart-outline',
        routeName: 'Reports',
      },
    ],
  },
  {
    title: 'Manage',
    links: [
      {
        title: 'Dealers',
        subtitle: 'Balances and credit limits',
        icon: 'storefront-outline',
        routeName: 'DealerList',
      },
      {
        title: 'Products',
        subtitle: 'What you sell, and its price',
        icon: 'cube-outline',
        routeName: 'ProductList',
      },
      {
        title: 'Vehicles',
        subtitle: 'Readings and maintenance',
        icon: 'speedometer-outline',
        routeName: 'VehicleList',
      },
      {
        title: 'Users',
        subtitle: 'Invites and permissions',
        icon: 'people-outline',
        routeName: 'UserList',
      },
    ],
  },
  {
    title: 'You',
    links: [
      {
        title: 'Profile',
        subtitle: 'Settings and sign-out',
        icon: 'person-outline',
        routeName: 'Profile',
      },
    ],
  },
];

export function MoreScreen({ navigation }) {
  const { user } = useSession();
  const isAllowed = ({ requiredRole }) =>
    !requiredRole || requiredRole === user.role;

  return (
    <Screen title="More" subtitle={user.company.name} banner={<SyncBanner />}>
      <ScreenScroll>
        {SECTIONS.map(section => (
          <Fragment key={section.title}>
            <SectionHeader title={section.title} />
            <CardList>
              {section.links
                .filter(isAllowed)
                .map(({ title, subtitle, icon, routeName }) => (
                  <CardRow
                    key={title}
                    icon={icon}
                    title={title}
                    subtitle={subtitle}
                    accessibilityLabel={title}
                    hasChevron
                    onPress={() => navigation.navigate(routeName)}
                  />
                ))}
            </CardList>
          </Fragment>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
