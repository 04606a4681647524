import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

// A value such as ₹99,99,99,999.99 would leave no width for the title, so it moves below it.
const WINDOW_WIDTH_PER_VALUE_CHARACTER = 30;
// A long title needs the whole line too.
const WINDOW_WIDTH_PER_TITLE_CHARACTER = 10;
const LEADING_WIDTH = sizes.iconSquare + spacing.md;

export function CardRow({
  icon,
  tone,
  leading,
  trailing,
  hasChevron = false,
  onPress,
  accessibilityLabel,
  ...textProps
}) {
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress: () => onPress(),
    hitSlop: spacing.sm,
  };
  return (
    <Container
      accessibilityLabel={accessibilityLabel}
      style={styles.row}
      {...pressProps}
    >
      {icon ? <IconSquare icon={icon} tone={tone} /> : leading}
      <RowText {...textProps} hasLeading={Boolean(icon ?? leading)} />
      {trailing}
      {hasChevron ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : null}
    </Container>
  );
}

function RowText({ title, subtitle, value, valueCaption, hasLeading }) {
  const isCompact = useIsCompact();
  const width = useWindowDimensions().width + (hasLeading ? 0 : LEADING_WIDTH);
  const isStacked =
    isCompact ||
    value?.length * WINDOW_WIDTH_PER_VALUE_CHARACTER >= width ||
    title?.length * WINDOW_WIDTH_PER_TITLE_CHARACTER >= width;
  const lineStyle = !isStacked && styles.line;
  const leftStyle = !isStacked && styles.fill;
  return (
    <View style={styles.fill}>
      <View style={lineStyle}>
        <AppText variant="bodyStrong" numberOfLines={3} style={leftStyle}>
          {title}
        </AppText>
        {value ? (
          <AppText variant="heading" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      <View style={lineStyle}>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" style={leftStyle}>
            {subtitle}
          </AppText>
        ) : null}
        {valueCaption ? (
          <AppText variant="caption" color="textSecondary">
            {valueCaption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
  value: { fontFamily: fonts.bold },
});
