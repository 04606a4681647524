import { useForm } from 'react-hook-form';
import { Button, EmailField } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { AuthForm } from '../components/AuthForm';
import { BackToSignInButton } from '../components/BackToSignInButton';

export function ForgotPasswordScreen({ navigation, route }) {
  const { mutate } = useApiMutation();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submitForm = useFormSubmit(form, async values => {
    const email = values.email.trim();
    await mutate({
      method: 'post',
      url: '/auth/password-reset',
      data: { email },
    });
    navigation.navigate('SetPassword', { email, codeType: 'reset' });
  });

  return (
    <AuthForm
      form={form}
      title="Forgot password?"
      message="We'll email you a code for choosing a new one."
    >
      <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
      <Button
        label="Email me a code"
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <BackToSignInButton />
    </AuthForm>
  );
}
