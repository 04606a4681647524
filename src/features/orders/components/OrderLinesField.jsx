import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  FieldAnchor,
  FieldError,
  SectionHeader,
} from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';
import { useOpenModal } from '../../records/hooks/useModalResult';
import { createLine, MAX_LINE_COUNT, validateLines } from '../utils/orderForm';
import { OrderLineField } from './OrderLineField';

const LINES_RULES = { validate: validateLines };

export function OrderLinesField() {
  const { canEditPrice } = usePermissions();
  const { fields, append, remove } = useFieldArray({
    name: 'lines',
    rules: LINES_RULES,
  });
  const openProductPicker = useOpenModal('ProductPicker', products =>
    append(
      products.map(product => createLine(product)),
      { shouldFocus: false },
    ),
  );

  return (
    <View style={styles.lines}>
      <SectionHeader
        title={fields.length > 0 ? `Items (${fields.length})` : 'Items'}
      />
      {fields.map((line, index) => (
        <OrderLineField
          key={line.id}
          index={index}
          productName={line.productName}
          unit={line.unit}
          canEditPrice={canEditPrice}
          onRemove={remove}
        />
      ))}
      {fields.length < MAX_LINE_COUNT ? (
        <Button
          label="Add products"
          icon="add"
          variant="dashed"
          onPress={() =>
            openProductPicker({ addedIds: fields.map(line => line.productId) })
          }
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          An order holds up to {MAX_LINE_COUNT} products.
        </AppText>
      )}
      <LinesError />
    </View>
  );
}

function LinesError() {
  const { errors } = useFormState({ name: 'lines' });
  const message = errors.lines?.root?.message ?? errors.lines?.message;

  return message ? (
    <FieldAnchor name="lines">
      <FieldError message={message} />
    </FieldAnchor>
  ) : null;
}

const styles = StyleSheet.create({
  lines: { gap: spacing.cardGap },
});
