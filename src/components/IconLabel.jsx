import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconLabel({
  icon,
  text,
  color = 'textSecondary',
  variant = 'label',
}) {
  return (
    <View style={styles.row}>
      <Icon isInline name={icon} size={16} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
