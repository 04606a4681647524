import {
  AppText,
  Button,
  CardList,
  DetailRow,
  SectionHeader,
  SkeletonList,
  useGuardedPress,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { PeriodPicker } from '../../reports/components/PeriodPicker';
import { useShareStatement } from '../hooks/useShareStatement';
import { SectionError } from './SectionError';
import { StatementRow } from './StatementRow';

/**
 * `statement` is the result of `useStatement`.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Dealer']} props.dealer
 */
export function StatementSection({ dealer, statement }) {
  const { data, error, range } = statement;
  const share = useGuardedPress(useShareStatement(dealer, range));
  const shareLabel = share.isPending ? 'Preparing…' : 'Share PDF';

  return (
    <>
      <SectionHeader
        title="Statement"
        actionLabel={data ? shareLabel : undefined}
        onAction={share.handlePress}
      />
      <PeriodPicker {...statement.periodPickerProps} />
      {statement.isLoading && <SkeletonList count={3} hasFooter={false} />}
      {data && <StatementEntries statement={statement} />}
      {error && (
        <SectionError
          noun="statement"
          error={error}
          onRetry={statement.refresh}
        />
      )}
    </>
  );
}

function StatementEntries({ statement }) {
  const { formatDate, formatTrimmedMoney } = useFormatters();
  const { items, data, hasMore, range } = statement;
  const { from, to } = range;

  function renderBalance(label, amount) {
    const value = formatTrimmedMoney(amount);
    return <DetailRow label={label} value={value} />;
  }

  return (
    <>
      <CardList>
        {to &&
          renderBalance(`Balance on ${formatDate(to)}`, data.closingBalance)}
        {items.length === 0 && (
          <AppText color="textSecondary">
            {from
              ? 'No orders or payments in this period.'
              : 'Approved orders and confirmed payments will appear here.'}
          </AppText>
        )}
        {items.map(entry => (
          <StatementRow key={`${entry.type}:${entry.id}`} entry={entry} />
        ))}
        {from &&
          !hasMore &&
          renderBalance(
            `Balance before ${formatDate(from)}`,
            data.openingBalance,
          )}
      </CardList>
      {hasMore && (
        <Button
          label="Show earlier entries"
          variant="secondary"
          onPress={statement.loadMore}
        />
      )}
    </>
  );
}
