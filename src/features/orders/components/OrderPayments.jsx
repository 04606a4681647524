import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import {
  AppText,
  Banner,
  CardList,
  CardRow,
  ProgressBar,
  SectionHeader,
  StatusChip,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordList } from '../../../hooks/useRecordList';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { sumAmounts } from '../../../utils/money';
import { PAYMENT_MODES } from '../../collections/utils/paymentModes';
import { useRecordType } from '../../records/hooks/useRecordType';
import { useRemainingPages } from '../../records/hooks/useRemainingPages';
import { getDisplayStatus } from '../../records/utils/recordTypes';

/**
 * The collections linked to `order`. Only confirmed ones count as collected.
 *
 * @param {{order: import('../../../api/schema').components['schemas']['Order']}} props
 */
export function OrderPayments({ order }) {
  const navigation = useNavigation();
  const { formatTrimmedMoney, formatDay } = useFormatters();
  const { noun, pluralLabel } = useRecordType('collection');
  const list = useRecordList('collection', {
    orderId: order.id,
    status: ['pending', 'confirmed'],
  });
  const collections = list.records;

  // The total needs every page.
  useRemainingPages(list);

  if (collections.length === 0 && (list.isLoading || !order.approvedAt)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={pluralLabel} />
      {list.error && collections.length === 0 ? (
        <Banner
          tone="neutral"
          message={getErrorMessage(list.error)}
          actionLabel="Try again"
          onAction={list.refresh}
        />
      ) : (
        <CardList>
          {collections.length === 0 ? (
            <AppText color="textSecondary">No {noun} is linked yet.</AppText>
          ) : (
            <CollectedAmount order={order} collections={collections} />
          )}
          {collections.map(collection => (
            <CardRow
              key={collection.id}
              title={PAYMENT_MODES[collection.mode].label}
              subtitle={[collection.number, formatDay(collection.collectedOn)]
                .filter(Boolean)
                .join(' · ')}
              value={formatTrimmedMoney(collection.amount)}
              valueCaption={
                <StatusChip status={getDisplayStatus(collection)} />
              }
              onPress={() =>
                navigation.navigate('CollectionDetail', { id: collection.id })
              }
            />
          ))}
        </CardList>
      )}
    </>
  );
}

function CollectedAmount({ order, collections }) {
  const { user } = useSession();
  const { formatTrimmedMoney } = useFormatters();
  const sumByStatus = status =>
    sumAmounts(
      collections
        .filter(collection => collection.status === status)
        .map(collection => collection.amount),
    );
  const collectedAmount = sumByStatus('confirmed');
  const pendingAmount = sumByStatus('pending');
  const verb = user.role === 'dealer' ? 'paid' : 'collected';
  const text = `${formatTrimmedMoney(collectedAmount)} of ${formatTrimmedMoney(order.subtotal)} ${verb}`;

  return (
    <View style={styles.summary}>
      <AppText variant="bodyStrong">{text}</AppText>
      <ProgressBar
        progress={
          collectedAmount < order.subtotal
            ? collectedAmount / order.subtotal
            : 1
        }
        accessibilityLabel={text}
      />
      {pendingAmount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatTrimmedMoney(pendingAmount)} is not confirmed yet
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
