import { useNavigation } from '@react-navigation/native';
import { CardList, CardRow, SectionHeader } from '../../../components';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useDealers, useProducts } from '../../../hooks/useMasterData';

/** The steps from an empty installation to a company that can take orders. Hidden once they are done. */
export function SetupChecklist() {
  const navigation = useNavigation();
  const products = useProducts();
  const dealers = useDealers();
  const { data: userPage } = useApiQuery('/users', { limit: 2 });

  const steps = [
    {
      title: 'Add your products',
      subtitle: 'One by one, or from a spreadsheet',
      icon: 'cube-outline',
      routeName: 'ProductList',
      isDone: products.items.length > 0,
    },
    {
      title: 'Add your dealers',
      subtitle: 'With their credit limits',
      icon: 'storefront-outline',
      routeName: 'DealerList',
      isDone: dealers.items.length > 0,
    },
    {
      title: 'Invite your team',
      subtitle: 'Each person gets a code to sign in',
      icon: 'people-outline',
      routeName: 'UserList',
      isDone: userPage?.items.length > 1,
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  if (
    !userPage ||
    products.isLoading ||
    dealers.isLoading ||
    doneCount === steps.length
  ) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={`Get started · ${doneCount} of ${steps.length} done`}
      />
      <CardList>
        {steps.map(({ title, subtitle, icon, routeName, isDone }) => (
          <CardRow
            key={title}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'brand'}
            title={title}
            subtitle={isDone ? 'Done' : subtitle}
            accessibilityLabel={isDone ? `${title}, done` : title}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </CardList>
    </>
  );
}
