import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, Card, FormField, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { useOpenModal } from '../../records/hooks/useModalResult';
import { LinkedOrderRow } from './LinkedOrderRow';

/** The form's optional `orderId`, offered once a dealer is chosen. */
export function LinkedOrderField() {
  const { setValue } = useFormContext();
  const dealerId = useWatch({ name: 'dealerId' });
  const openPicker = useOpenModal('OrderPicker', orderId =>
    setValue('orderId', orderId, { shouldValidate: true }),
  );

  if (!dealerId) {
    return null;
  }
  return (
    <FormField name="orderId" label="For an order (optional)">
      {({ field }) =>
        field.value ? (
          <Card>
            <LinkedOrderRow
              orderId={field.value}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  color="textSecondary"
                  accessibilityLabel="Unlink order"
                  onPress={() => field.onChange(null)}
                  style={styles.unlinkButton}
                />
              }
            />
          </Card>
        ) : (
          <Button
            label="Link an order"
            icon="link-outline"
            variant="dashed"
            onPress={() => openPicker({ dealerId })}
          />
        )
      }
    </FormField>
  );
}

const styles = StyleSheet.create({
  unlinkButton: { marginRight: -spacing.md },
});
