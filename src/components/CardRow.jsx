import { isValidElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';

// Estimates, because the layout must be known before the text is measured.
const CARD_MARGINS_WIDTH = 2 * (spacing.gutter + spacing.cardPadding);
const LEADING_WIDTH = sizes.iconSquare + spacing.md;
const AVERAGE_CHARACTER_WIDTH = 9;
const MIN_TITLE_LINE_LENGTH = 11;
// Under two, because wrapping at word boundaries leaves the end of a line unused.
const MAX_TITLE_LINE_COUNT = 1.8;

/** True if `value` leaves `title` enough width for at most two readable lines. */
function canShareLine({ title, value }, width) {
  const titleLineLength = width / AVERAGE_CHARACTER_WIDTH - value.length;
  return (
    titleLineLength >=
    Math.max(title.length / MAX_TITLE_LINE_COUNT, MIN_TITLE_LINE_LENGTH)
  );
}

/** At large font sizes `icon`, which is decorative, gives its width to the text. */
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
  const isCompact = useIsCompact();
  const { width } = useWindowDimensions();
  const textWidth =
    width - CARD_MARGINS_WIDTH - (icon || leading ? LEADING_WIDTH : 0);
  const isStacked =
    isCompact ||
    (Boolean(textProps.value) && !canShareLine(textProps, textWidth));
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
      {icon && !isCompact ? <IconSquare icon={icon} tone={tone} /> : leading}
      <RowText {...textProps} isStacked={isStacked} />
      {trailing}
      {hasChevron ? (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      ) : null}
    </Container>
  );
}

function RowText({ title, subtitle, value, valueCaption, isStacked }) {
  const leftStyle = !isStacked && styles.fill;
  const titleText = (
    <AppText variant="bodyStrong" numberOfLines={4} style={leftStyle}>
      {title}
    </AppText>
  );
  const valueText = value ? (
    <AppText
      variant="heading"
      numberOfLines={1}
      adjustsFontSizeToFit={isStacked}
      style={[styles.value, isStacked && styles.spaced]}
    >
      {value}
    </AppText>
  ) : null;

  if (isStacked) {
    return (
      <View style={styles.fill}>
        {titleText}
        <Caption content={subtitle} />
        {valueText}
        <Caption content={valueCaption} />
      </View>
    );
  }
  return (
    <View style={styles.fill}>
      <View style={styles.line}>
        {titleText}
        {valueText}
      </View>
      <View style={styles.line}>
        <Caption content={subtitle} style={leftStyle} />
        <Caption content={valueCaption} />
      </View>
    </View>
  );
}

/** `content` is text, or an element such as a status chip. */
function Caption({ content, style }) {
  if (isValidElement(content)) {
    return <View style={styles.spaced}>{content}</View>;
  }
  return content ? (
    <AppText variant="caption" color="textSecondary" style={style}>
      {content}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
  value: { fontFamily: fonts.bold },
  spaced: { marginTop: spacing.xs },
});
