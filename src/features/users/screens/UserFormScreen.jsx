import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  EmailField,
  FormChipGroup,
  FormTextField,
} from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { createTextRules } from '../../../utils/fieldRules';
import { getRoleLabel } from '../../../utils/roles';
import { MasterDataForm } from '../../masterData/components/MasterDataForm';
import { MasterDataFormLoader } from '../../masterData/components/MasterDataLoader';
import { useMasterDataForm } from '../../masterData/hooks/useMasterDataForm';
import { VehicleField } from '../../vehicles/components/VehicleField';
import { DealerAccessFields } from '../components/DealerAccessFields';
import { pickInvite } from '../components/InviteCard';
import { getManageableRoles } from '../utils/userRules';

const ROLE_DESCRIPTIONS = {
  rep: 'Takes orders, records collections and claims expenses.',
  dealer: "Tracks their own shop's orders, payments and balance.",
  factory: 'Moves approved orders through production. Sees no prices.',
  admin: 'Approves records, and manages dealers, products, vehicles and staff.',
  superadmin: 'Can do everything, including managing admins.',
};

function getDefaultValues(user) {
  return {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'rep',
    dealerId: user?.dealerId ?? null,
    vehicleId: user?.vehicleId ?? null,
    canOrder: user?.canOrder ?? false,
    canCollect: user?.canCollect ?? false,
  };
}

/**
 * The fields of another role keep their input in the form, and are cleared here.
 *
 * @returns {import('../../../api/schema').components['schemas']['UserCreate']}
 */
function buildBody({
  name,
  email,
  role,
  dealerId,
  vehicleId,
  canOrder,
  canCollect,
}) {
  const isDealer = role === 'dealer';
  return {
    name: name.trim(),
    email: email.trim(),
    role,
    dealerId: isDealer ? dealerId : null,
    vehicleId: role === 'rep' ? vehicleId : null,
    canOrder: isDealer && canOrder,
    canCollect: isDealer && canCollect,
  };
}

export function UserFormScreen() {
  return (
    <MasterDataFormLoader type="user">
      {loaded => <UserForm {...loaded} />}
    </MasterDataFormLoader>
  );
}

function UserForm({ item: user, draft }) {
  const navigation = useNavigation();
  const { user: viewer } = useSession();
  const editor = useMasterDataForm({
    type: 'user',
    item: user,
    draft,
    defaultValues: getDefaultValues(user),
    buildBody,
    onCreated: newUser =>
      navigation.replace('UserDetail', {
        id: newUser.id,
        invite: pickInvite(newUser),
      }),
  });
  const role = useWatch({ control: editor.form.control, name: 'role' });
  const roleOptions = getManageableRoles(viewer).map(value => ({
    value,
    label: getRoleLabel(value),
  }));

  return (
    <MasterDataForm editor={editor} createLabel="Create and invite">
      <FormTextField
        name="name"
        label="Full name"
        icon="person-outline"
        rules={createTextRules('Enter their name')}
        autoCapitalize="words"
        nextField="email"
      />
      <EmailField
        autoComplete="off"
        hint={
          user
            ? undefined
            : 'Their invite code is sent here. You can also share it yourself.'
        }
      />
      <FormChipGroup
        name="role"
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={roleOptions}
      />
      {user?.role === 'rep' && role !== 'rep' ? (
        <Banner message="Their dealers will be left without a rep." />
      ) : null}
      {role === 'dealer' ? <DealerAccessFields /> : null}
      {role === 'rep' ? <VehicleField /> : null}
    </MasterDataForm>
  );
}
