import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/errorMessages';
import { Banner, Button, EmailField, FormTextField } from '../../../components';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSession } from '../../../hooks/useSession';
import { AuthForm } from '../components/AuthForm';

const SIGN_OUT_MESSAGES = {
  session_expired: 'Your session has ended. Please sign in again.',
  account_disabled: getErrorMessage({ code: 'account_disabled' }),
};

export function SignInScreen() {
  const { signIn, signOutReason } = useSession();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submitForm = useFormSubmit(form, ({ email, password }) =>
    signIn({ email: email.trim(), password }),
  );
  const { isSubmitted, isSubmitting } = form.formState;

  return (
    <AuthForm
      form={form}
      heading="Sign in"
      title="Tillbook"
      message={
        'Orders, collections and expenses,\nfrom the field to head office.'
      }
      heightRatio={0.38}
    >
      {signOutReason && !isSubmitted ? (
        <Banner message={SIGN_OUT_MESSAGES[signOutReason]} />
      ) : null}
      <EmailField nextField="password" />
      <FormTextField
        name="password"
        label="Password"
        icon="lock-closed-outline"
        rules={{ required: 'Enter your password' }}
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
    </AuthForm>
  );
}
