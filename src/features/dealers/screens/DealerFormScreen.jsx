import { FormTextField, getDecimalKeyboardType } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  createDecimalRules,
  createOptionalTextRules,
  createTextRules,
  MAX_AMOUNT,
} from '../../../utils/fieldRules';
import { parseDecimal } from '../../../utils/parseDecimal';
import { ActivationButton } from '../../masterData/components/ActivationButton';
import { MasterDataForm } from '../../masterData/components/MasterDataForm';
import { MasterDataFormLoader } from '../../masterData/components/MasterDataLoader';
import { useMasterDataForm } from '../../masterData/hooks/useMasterDataForm';
import { RepField } from '../../users/components/RepField';

const PHONE_RULES = createOptionalTextRules(30);
const CREDIT_LIMIT_RULES = createDecimalRules({ max: MAX_AMOUNT });

function getDefaultValues(dealer) {
  return {
    name: dealer?.name ?? '',
    region: dealer?.region ?? '',
    phone: dealer?.phone ?? '',
    repId: dealer?.repId ?? null,
    creditLimit: String(dealer?.creditLimit ?? ''),
  };
}

/** @returns {import('../../../api/schema').components['schemas']['DealerCreate']} */
function buildBody({ name, region, phone, repId, creditLimit }) {
  return {
    name: name.trim(),
    region: region.trim(),
    phone: phone.trim(),
    repId,
    creditLimit: parseDecimal(creditLimit).value,
  };
}

export function DealerFormScreen() {
  return (
    <MasterDataFormLoader type="dealer">
      {loaded => <DealerForm {...loaded} />}
    </MasterDataFormLoader>
  );
}

function DealerForm({ item: dealer, draft }) {
  const { currencySymbol } = useFormatters();
  const editor = useMasterDataForm({
    type: 'dealer',
    item: dealer,
    draft,
    defaultValues: getDefaultValues(dealer),
    buildBody,
  });

  return (
    <MasterDataForm editor={editor}>
      <FormTextField
        name="name"
        label="Dealer name"
        icon="storefront-outline"
        rules={createTextRules("Enter the dealer's name")}
        autoCapitalize="words"
        nextField="region"
      />
      <FormTextField
        name="region"
        label="Region"
        icon="location-outline"
        placeholder="Town or district"
        rules={createTextRules('Enter the town or district')}
        autoCapitalize="words"
        nextField="phone"
      />
      <FormTextField
        name="phone"
        label="Phone (optional)"
        icon="call-outline"
        rules={PHONE_RULES}
        inputMode="tel"
        nextField="creditLimit"
      />
      <FormTextField
        name="creditLimit"
        label="Credit limit (optional)"
        prefix={currencySymbol}
        placeholder="No limit"
        hint="An order above the limit shows a warning, but isn't blocked."
        rules={CREDIT_LIMIT_RULES}
        keyboardType={getDecimalKeyboardType()}
      />
      <RepField
        name="repId"
        label="Sales representative (optional)"
        hint="Sees this dealer's orders, payments and balance."
      />
      {dealer ? (
        <ActivationButton
          type="dealer"
          item={dealer}
          consequence="Their records and balance stay, but no new order or collection can be made for them."
        />
      ) : null}
    </MasterDataForm>
  );
}
