import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components';
import { spacing } from '../../../theme';

/** A dealer's name, which opens their account. */
export function DealerLink({ dealerId, name }) {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={name}
      accessibilityHint="Opens the dealer's account"
      onPress={() => navigation.navigate('DealerAccount', { id: dealerId })}
      style={styles.link}
    >
      <AppText variant="bodyStrong" style={styles.name}>
        {name}
      </AppText>
      <Icon isInline name="chevron-forward" size={16} color="brand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    // The touch target extends beyond the text without moving it.
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  name: { flexShrink: 1 },
});
