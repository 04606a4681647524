import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  CardFooter,
  CardRow,
  IconLabel,
  useIsCompact,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes, spacing } from '../../../theme';
import { Checkmark } from '../../records/components/Checkmark';
import { getApprovalHints } from '../utils/approvalHints';
import { describeItem } from '../utils/describeItem';
import { canDecide } from '../utils/pendingItems';

const OWN_RECORD_HINT = {
  icon: 'lock-closed-outline',
  text: 'Yours · another admin decides',
  tone: 'neutral',
};

/**
 * An inbox row. It is a checkbox when `isSelected` is a boolean.
 *
 * @param {object} props
 * @param {import('../utils/pendingItems').ApprovalItem} props.item
 */
export function ApprovalCard({ item, isSelected, ...cardProps }) {
  const formatters = useFormatters();
  const isCompact = useIsCompact();
  const { icon, title, subtitle, value } = describeItem(item, formatters);
  const hints = canDecide(item)
    ? getApprovalHints(item, formatters)
    : [OWN_RECORD_HINT];
  const waitingTime = formatters.formatElapsedTime(
    item.record.submittedAt ?? item.record.createdAt,
  );
  const isCheckbox = isSelected !== undefined;

  return (
    <Card
      accessibilityRole={isCheckbox ? 'checkbox' : 'button'}
      accessibilityLabel={[
        title,
        subtitle,
        value,
        ...hints.map(hint => hint.text),
        `waiting ${waitingTime}`,
      ].join(', ')}
      aria-checked={isSelected}
      isSelected={isSelected}
      {...cardProps}
    >
      <CardRow
        icon={isCheckbox ? undefined : icon}
        leading={
          isCheckbox && (
            <View style={styles.checkmark}>
              <Checkmark isChecked={isSelected} />
            </View>
          )
        }
        title={title}
        subtitle={subtitle}
        value={value}
      />
      <CardFooter
        left={
          <View style={styles.hints}>
            {hints.map(hint => (
              <IconLabel
                key={hint.icon}
                icon={hint.icon}
                text={hint.text}
                color={hint.tone === 'neutral' ? 'textSecondary' : hint.tone}
              />
            ))}
          </View>
        }
        right={
          <AppText variant="caption" color="textSecondary">
            {isCompact ? `Waiting ${waitingTime}` : waitingTime}
          </AppText>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  checkmark: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
  },
  hints: { gap: spacing.xs },
});
