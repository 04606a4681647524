import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Banner,
  Button,
  EmailField,
  FormTextField,
  SplitRow,
  TextButton,
  useIsCompact,
} from '../../../components';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { LockedQueueNotice } from '../../sync/components/LockedQueueNotice';
import { AuthForm } from '../components/AuthForm';

const TAGLINE_LINES = [
  'Orders, collections and expenses,',
  'from the field to head office.',
];

const SIGN_OUT_MESSAGES = {
  session_expired: getErrorMessage({ code: 'unauthenticated' }),
  account_disabled: getErrorMessage({ code: 'account_disabled' }),
};

export function SignInScreen({ navigation }) {
  const { signIn, signOutReason } = useSession();
  const isCompact = useIsCompact();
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
      message={TAGLINE_LINES.join(isCompact ? ' ' : '\n')}
      heightRatio={0.38}
    >
      {signOutReason && !isSubmitted ? (
        <Banner message={SIGN_OUT_MESSAGES[signOutReason]} />
      ) : null}
      <LockedQueueNotice />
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
      <SplitRow style={styles.links}>
        <TextButton
          label="I have an invite code"
          onPress={() =>
            navigation.navigate('SetPassword', {
              email: form.getValues('email'),
              codeType: 'invite',
            })
          }
        />
        <TextButton
          label="Forgot password?"
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
        />
      </SplitRow>
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -spacing.sm },
});
