import { StyleSheet, View } from 'react-native';
import { fonts, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

// A longer value, such as ₹99,99,99,999.99, would leave no width for the title.
const MAX_INLINE_VALUE_LENGTH = 12;

export function CardRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  value,
  valueCaption,
  trailing,
  hasChevron = false,
  onPress,
  accessibilityLabel,
}) {
  const isCompact = useIsCompact();
  const isValueStacked = isCompact || value?.length > MAX_INLINE_VALUE_LENGTH;
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress: () => onPress(),
    hitSlop: spacing.sm,
  };
  const valueBlock = value ? (
    <RowValue
      value={value}
      caption={valueCaption}
      align={isValueStacked ? 'left' : 'right'}
    />
  ) : null;

  return (
    <Container
      accessibilityLabel={accessibilityLabel}
      style={styles.row}
      {...pressProps}
    >
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={isCompact ? 3 : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isValueStacked ? valueBlock : null}
      </View>
      {isValueStacked ? null : valueBlock}
      {trailing}
      {hasChevron ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : null}
    </Container>
  );
}

function RowValue({ value, caption, align }) {
  return (
    <View>
      <AppText variant="heading" align={align} style={styles.value}>
        {value}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="textSecondary" align={align}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  value: { fontFamily: fonts.bold },
});
