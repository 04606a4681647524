import { memo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  FieldAnchor,
  FieldError,
  getDecimalKeyboardType,
  IconButton,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import {
  getLineTotal,
  validateQuantity,
  validateUnitPrice,
} from '../utils/orderForm';
import { QuantityStepper } from './QuantityStepper';

/** Subscribes to its own fields only, so typing in it re-renders no other line. */
export const OrderLineField = memo(function OrderLineField({
  index,
  productName,
  unit,
  canEditPrice,
  onRemove,
}) {
  const { currencySymbol, formatMoney, formatQuantity, formatTrimmedMoney } =
    useFormatters();
  const name = `lines.${index}`;
  const product = useController({ name: `${name}.productId` });
  const qty = useController({
    name: `${name}.qty`,
    rules: {
      validate: (text, values) =>
        validateQuantity(text, values, formatQuantity),
    },
  });
  const price = useController({
    name: `${name}.unitPrice`,
    rules: { validate: text => validateUnitPrice(text, formatTrimmedMoney) },
  });
  const lineTotal = getLineTotal({
    qty: qty.field.value,
    unitPrice: price.field.value,
  });
  const priceError = price.fieldState.error;
  const error =
    product.fieldState.error ??
    qty.fieldState.error ??
    (canEditPrice ? undefined : priceError);

  return (
    <FieldAnchor name={name}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.product}>
            <AppText variant="bodyStrong">{productName}</AppText>
            {!canEditPrice && (
              <AppText variant="caption" color="textSecondary">
                {formatMoney(Number(price.field.value))} per {unit}
              </AppText>
            )}
          </View>
          <View style={styles.remove}>
            <IconButton
              icon="trash-outline"
              variant="plain"
              color="textSecondary"
              accessibilityLabel={`Remove ${productName}`}
              onPress={() => onRemove(index)}
            />
          </View>
        </View>
        {canEditPrice && (
          <TextField
            accessibilityLabel={`Price of ${productName}`}
            prefix={currencySymbol}
            suffix={`per ${unit}`}
            keyboardType={getDecimalKeyboardType()}
            returnKeyType="done"
            selectTextOnFocus
            value={price.field.value}
            error={priceError?.message}
            onChangeText={price.field.onChange}
          />
        )}
        <View style={[styles.row, styles.amounts]}>
          <QuantityStepper
            productName={productName}
            value={qty.field.value}
            hasError={qty.fieldState.invalid}
            onChange={qty.field.onChange}
          />
          <AppText variant="heading" isTabular style={styles.lineTotal}>
            {formatMoney(lineTotal)}
          </AppText>
        </View>
        {error && <FieldError message={error.message} />}
      </Card>
    </FieldAnchor>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  product: { flex: 1 },
  remove: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  amounts: { flexWrap: 'wrap' },
  lineTotal: { marginLeft: 'auto' },
});
