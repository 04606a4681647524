import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  Banner,
  Button,
  EmailField,
  FormTextField,
  TextButton,
} from '../../../components';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSession } from '../../../hooks/useSession';
import { spacing } from '../../../theme';
import { LockedQueueNotice } from '../../sync/components/LockedQueueNotice';
import { AuthForm } from '../components/AuthForm';

const SIGN_OUT_MESSAGES = {
  session_expired: 'Your session has ended. Please sign in again.',
  account_disabled: getErrorMessage({ code: 'account_disabled' }),
};

export function SignInScreen({ navigation }) {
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
      <View style={styles.links}>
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
      </View>
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
