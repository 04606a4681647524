import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <View accessible accessibilityRole="alert" style={styles.error}>
      <Icon isInline name="alert-circle" size={16} color="error" />
      <AppText variant="caption" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
