import { useWatch } from 'react-hook-form';
import {
  FormChipGroup,
  FormTextField,
  getDecimalKeyboardType,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  createDecimalRules,
  createTextRules,
  MAX_UNIT_PRICE,
} from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { ActivationButton } from '../../masterData/components/ActivationButton';
import { MasterDataForm } from '../../masterData/components/MasterDataForm';
import { MasterDataFormLoader } from '../../masterData/components/MasterDataLoader';
import { useMasterDataForm } from '../../masterData/hooks/useMasterDataForm';

const UNIT_OPTIONS = [
  { value: 'bag', label: 'Bag' },
  { value: 'kg', label: 'Kilogram' },
  { value: 'L', label: 'Litre' },
];
const PRICE_RULES = createDecimalRules({
  requiredMessage: 'Enter the price',
  max: MAX_UNIT_PRICE,
});

export function ProductFormScreen() {
  return (
    <MasterDataFormLoader type="product">
      {loaded => <ProductForm {...loaded} />}
    </MasterDataFormLoader>
  );
}

function ProductForm({ item: product, draft }) {
  const { currencySymbol } = useFormatters();
  const editor = useMasterDataForm({
    type: 'product',
    item: product,
    draft,
    defaultValues: {
      name: product?.name ?? '',
      unit: product?.unit ?? 'bag',
      unitPrice: product?.unitPrice.toFixed(2) ?? '',
    },
    buildBody: ({ name, unit, unitPrice }) => ({
      name: name.trim(),
      unit,
      unitPrice: parseDecimal(unitPrice).value,
    }),
  });
  const unit = useWatch({ control: editor.form.control, name: 'unit' });

  return (
    <MasterDataForm editor={editor}>
      <FormTextField
        name="name"
        label="Product name"
        placeholder="e.g. Urea 50 kg bag"
        rules={createTextRules("Enter the product's name")}
        nextField="unitPrice"
      />
      <FormChipGroup name="unit" label="Sold by the" options={UNIT_OPTIONS} />
      <FormTextField
        name="unitPrice"
        label="Price"
        prefix={currencySymbol}
        suffix={`per ${unit}`}
        hint={
          product ? 'Orders already submitted keep their price.' : undefined
        }
        rules={PRICE_RULES}
        keyboardType={getDecimalKeyboardType()}
      />
      {product ? (
        <ActivationButton
          type="product"
          item={product}
          consequence="It stays on past orders, but can't be ordered again until you reactivate it."
        />
      ) : null}
    </MasterDataForm>
  );
}
