import { useState } from 'react';

import { Button, Card, CardRow, showInfoToast, Tag } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { Checkmark } from '../../records/components/Checkmark';
import { EmptyPicker } from '../../records/components/EmptyPicker';
import { PickerScreen } from '../../records/components/PickerScreen';
import { useCloseModal } from '../../records/hooks/useModalResult';
import { useProductOptions } from '../hooks/useProductOptions';
import { MAX_LINE_COUNT } from '../utils/orderForm';

/** Returns the chosen products, in the order chosen, to the form that opened it. */
export function ProductPickerScreen({ route }) {
  const { addedIds, dealerId } = route.params;
  const closeModal = useCloseModal();
  const { formatCount } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState([]);
  const products = useProductOptions({ dealerId, searchText });

  function isSelected(product) {
    return selection.some(({ id }) => id === product.id);
  }

  function toggleProduct(product) {
    if (isSelected(product)) {
      setSelection(selection.filter(({ id }) => id !== product.id));
    } else if (addedIds.length + selection.length < MAX_LINE_COUNT) {
      setSelection([...selection, product]);
    } else {
      showInfoToast(`An order holds up to ${MAX_LINE_COUNT} products`);
    }
  }

  return (
    <PickerScreen
      title="Add products"
      subtitle="Choose as many as you need"
      searchPlaceholder="Search products"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      list={products}
      extraData={selection}
      renderItem={({ item }) => (
        <ProductOption
          product={item}
          isUsual={products.usualIds.includes(item.id)}
          isAdded={addedIds.includes(item.id)}
          isSelected={isSelected(item)}
          onToggle={toggleProduct}
        />
      )}
      empty={<EmptyPicker type="product" />}
      footer={
        <Button
          label={
            selection.length > 0
              ? `Add ${formatCount(selection.length, 'product')}`
              : 'Add to order'
          }
          isDisabled={selection.length === 0}
          onPress={() => closeModal(selection)}
        />
      }
    />
  );
}

function ProductOption({ product, isUsual, isAdded, isSelected, onToggle }) {
  const { formatMoney } = useFormatters();
  const priceText = `${formatMoney(product.unitPrice)} per ${product.unit}`;
  const subtitle = isUsual ? `${priceText} · Ordered before` : priceText;

  return (
    <Card
      accessibilityRole="checkbox"
      accessibilityLabel={`${product.name}, ${subtitle}`}
      aria-checked={isSelected || isAdded}
      disabled={isAdded}
      isSelected={isSelected}
      onPress={() => onToggle(product)}
    >
      <CardRow
        icon={isUsual ? 'star-outline' : 'cube-outline'}
        title={product.name}
        subtitle={subtitle}
        trailing={
          isAdded ? (
            <Tag label="In order" tone="neutral" />
          ) : (
            <Checkmark isChecked={isSelected} />
          )
        }
      />
    </Card>
  );
}
