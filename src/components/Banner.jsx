import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

const TONE_ICONS = {
  brand: 'information-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

// The strip never scrolls away, so its text grows only as much as the header's.
const STRIP_TEXT_PROPS = { maxFontSizeMultiplier: MAX_HEADER_FONT_SCALE };

/** A notice in the content, or with `isFullWidth` a strip under the header. */
export function Banner({
  tone = 'warning',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  isFullWidth = false,
}) {
  const { text, fill } = useTheme().colors.tones[tone];
  useAnnouncement(tone === 'error' && !isFullWidth ? message : null);
  const isCompact = useIsCompact();
  const isActionBelow = !isFullWidth && (isCompact || Boolean(title));
  const textProps = isFullWidth ? STRIP_TEXT_PROPS : {};
  const action = actionLabel ? (
    <TextButton
      label={actionLabel}
      color={text}
      onPress={onAction}
      textProps={{ ...textProps, style: styles.actionLabel }}
      style={
        isActionBelow
          ? [styles.actionBelow, !isCompact && styles.overhanging]
          : styles.actionBeside
      }
    />
  ) : null;

  return (
    <View
      style={[
        styles.banner,
        isFullWidth ? styles.strip : styles.rounded,
        { backgroundColor: fill },
      ]}
    >
      <Icon isInline name={icon} size={18} color={text} style={styles.icon} />
      <View style={styles.body}>
        <View accessible accessibilityRole="alert" style={styles.text}>
          {title ? (
            <AppText variant="bodyStrong" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText
            variant={title ? 'body' : 'label'}
            color={text}
            {...textProps}
          >
            {message}
          </AppText>
        </View>
        {isActionBelow ? action : null}
      </View>
      {isActionBelow ? null : action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rounded: { padding: spacing.md, borderRadius: radii.control },
  strip: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
  icon: { alignSelf: 'flex-start' },
  body: { flex: 1 },
  text: { gap: 2 },
  actionLabel: { textDecorationLine: 'underline' },
  actionBeside: { justifyContent: 'flex-end', marginVertical: -13 },
  actionBelow: { alignSelf: 'flex-start' },
  // At the default font size the touch target is much taller than its label.
  overhanging: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
