import { View } from 'react-native';

import { AppText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePermissions } from '../../../hooks/usePermissions';
import { useQueryParams } from '../../../hooks/useQueryParams';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useReport } from '../hooks/useReport';
import { useRecordCountFormatter } from '../hooks/useRecordCountFormatter';
import { formatRange } from '../utils/periods';

/** Names the filters that the list's own controls don't show. */
function describeScope({ approvedFrom: from, approvedTo: to, productId }) {
  const period = from && to && `Approved ${formatRange({ from, to })}`;
  return [period, productId && 'This product only'].filter(Boolean).join(' · ');
}

/** The count and the sum of every record that matches a filtered list, loaded or not. */
export function ListTotal({ entityType, filters }) {
  const styles = useStyles();
  const { canSeeAmounts } = usePermissions();
  const { formatTrimmedMoney } = useFormatters();
  const formatRecordCount = useRecordCountFormatter(entityType);
  const { params } = useQueryParams(filters);
  const isShown = canSeeAmounts && Object.keys(params).length > 0;
  const { data, error } = useReport(entityType, isShown ? params : null);
  if (!data?.count || error) {
    return null;
  }

  const scope = describeScope(params);
  const count = formatRecordCount(data.count);
  const total = formatTrimmedMoney(data.amount);
  return (
    <View
      accessible
      accessibilityLabel={`${count}, total ${total}${scope && `. ${scope}`}`}
      style={styles.strip}
    >
      <View style={styles.line}>
        <AppText variant="label" color="brand">
          {count}
        </AppText>
        <AppText variant="heading" color="brand" isTabular>
          {total}
        </AppText>
      </View>
      {scope !== '' && (
        <AppText variant="caption" color="brand">
          {scope}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.brandContainer,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
