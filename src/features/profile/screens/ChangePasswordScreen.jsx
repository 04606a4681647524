import { useForm } from 'react-hook-form';
import {
  AppText,
  Button,
  Form,
  FormTextField,
  NewPasswordField,
  Screen,
  showSuccessToast,
  useCloseScreen,
} from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';

export function ChangePasswordScreen() {
  const closeScreen = useCloseScreen();
  const { mutate } = useApiMutation();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async data => {
    await mutate({ method: 'put', url: '/me/password', data });
    showSuccessToast('Password changed');
    closeScreen();
  });

  return (
    <Screen
      title="Change password"
      backIcon="close"
      footer={
        <Button
          label="Save password"
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Form form={form}>
        <AppText color="textSecondary">
          You stay signed in on this phone, and are signed out on any other.
        </AppText>
        <FormTextField
          name="currentPassword"
          label="Current password"
          icon="lock-open-outline"
          rules={{ required: 'Enter your current password' }}
          isPassword
          autoComplete="current-password"
          nextField="newPassword"
        />
        <NewPasswordField
          name="newPassword"
          label="New password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Form>
    </Screen>
  );
}
