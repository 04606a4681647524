import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  FieldAnchor,
  FieldError,
} from '../../../components';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';
import { useOpenModal } from '../../records/hooks/useModalResult';
import { createLine, MAX_LINE_COUNT, validateLines } from '../utils/orderForm';
import { ItemsHeader } from './ItemsHeader';
import { OrderLineField } from './OrderLineField';

const LINES_RULES = { validate: validateLines };

/** `initialNotice` says how the lines differ from the order that they repeat. */
export function OrderLinesField({ canRepeat, initialNotice = '' }) {
  const [notice, setNotice] = useState(initialNotice);
  const dealerId = useWatch({ name: 'dealerId' });
  const { canEditPrice } = usePermissions();
  const { fields, append, remove } = useFieldArray({
    name: 'lines',
    rules: LINES_RULES,
  });
  const addedIds = fields.map(line => line.productId);

  function addLines(lines) {
    const newLines = lines.filter(line => !addedIds.includes(line.productId));
    append(newLines, { shouldFocus: false });
  }

  const openProductPicker = useOpenModal('ProductPicker', products =>
    addLines(products.map(product => createLine(product))),
  );

  function addRepeatedLines(repetition) {
    const isNothingNew = repetition.lines.every(line =>
      addedIds.includes(line.productId),
    );
    addLines(repetition.lines);
    setNotice(
      repetition.notice ||
        (isNothingNew ? "The last order's products are already here." : ''),
    );
  }

  return (
    <View style={styles.lines}>
      <ItemsHeader
        lineCount={fields.length}
        dealerId={dealerId}
        onRepeat={canRepeat ? addRepeatedLines : undefined}
      />
      {notice !== '' && <Banner tone="info" message={notice} />}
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
          onPress={() => openProductPicker({ addedIds, dealerId })}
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
