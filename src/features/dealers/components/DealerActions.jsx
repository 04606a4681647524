import { useNavigation } from '@react-navigation/native';
import { Linking } from 'react-native';

import {
  IconButton,
  OptionSheet,
  showErrorToast,
  useDisclosure,
} from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { getPhoneUrl } from '../utils/phoneUrl';

/**
 * The header buttons of a dealer's account, for reps and admins.
 *
 * @param {{dealer: import('../../../api/schema').components['schemas']['Dealer']}} props
 */
export function DealerActions({ dealer }) {
  const navigation = useNavigation();
  const { isAdmin } = usePermissions();
  const menu = useDisclosure();
  const phoneUrl = getPhoneUrl(dealer.phone);

  const listParams = { filters: { dealerId: dealer.id }, title: dealer.name };
  const options = [
    { value: 'OrderList', label: 'All orders', icon: 'receipt-outline' },
    {
      value: 'CollectionList',
      label: 'All collections',
      icon: 'wallet-outline',
    },
    isAdmin && {
      value: 'DealerForm',
      label: 'Edit dealer',
      icon: 'create-outline',
    },
  ];

  function openRoute(routeName) {
    navigation.navigate(
      routeName,
      routeName === 'DealerForm' ? { id: dealer.id } : listParams,
    );
  }

  function callDealer() {
    Linking.openURL(phoneUrl).catch(() =>
      showErrorToast("Couldn't start the call", dealer.phone),
    );
  }

  return (
    <>
      {phoneUrl && (
        <IconButton
          icon="call-outline"
          accessibilityLabel={`Call ${dealer.name}`}
          onPress={callDealer}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel="More actions"
        onPress={menu.open}
      />
      <OptionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={dealer.name}
        options={options.filter(Boolean)}
        onSelect={openRoute}
      />
    </>
  );
}
