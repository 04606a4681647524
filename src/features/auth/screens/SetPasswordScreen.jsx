import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Button,
  EmailField,
  FormTextField,
  NewPasswordField,
  TextButton,
} from '../../../components';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSession } from '../../../hooks/useSession';
import { createTextRules } from '../../../utils/fieldRules';
import { AuthForm } from '../components/AuthForm';
import { BackToSignInButton } from '../components/BackToSignInButton';

const CODE_RULES = createTextRules('Enter the code', 64);

const TEXTS = {
  invite: {
    title: 'Join your team',
    message: 'Enter the code from your admin, and choose a password.',
    codeLabel: 'Invite code',
    submitLabel: 'Join and sign in',
  },
  reset: {
    title: 'Check your email',
    message:
      'If this address has an account, a code is on its way. It works for 30 minutes.',
    codeLabel: 'Code from the email',
    submitLabel: 'Save and sign in',
  },
};

/** Redeems an invite or reset code, as the route param `codeType` says, and signs the user in. */
export function SetPasswordScreen({ navigation, route }) {
  const { email, codeType } = route.params;
  const { title, message, codeLabel, submitLabel } = TEXTS[codeType];
  const { setPassword } = useSession();
  const form = useForm({ defaultValues: { email, code: '', password: '' } });

  const submitForm = useFormSubmit(form, async values => {
    try {
      await setPassword({
        ...values,
        email: values.email.trim(),
        code: values.code.trim(),
      });
    } catch (error) {
      if (error.code !== 'invalid_code') {
        throw error;
      }
      form.setError('code', { message: getErrorMessage(error) });
    }
  });

  return (
    <AuthForm form={form} title={title} message={message}>
      <EmailField nextField="code" />
      <FormTextField
        name="code"
        label={codeLabel}
        icon="key-outline"
        rules={CODE_RULES}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        nextField="password"
      />
      <NewPasswordField
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label={submitLabel}
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      {codeType === 'reset' ? (
        <TextButton label="Ask for another code" onPress={navigation.goBack} />
      ) : null}
      <BackToSignInButton />
    </AuthForm>
  );
}
