import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  Button,
  EmailField,
  FormSelect,
  FormTextField,
  NewPasswordField,
  SectionHeader,
  showInfoToast,
} from '../../../components';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSession } from '../../../hooks/useSession';
import { createTextRules } from '../../../utils/fieldRules';
import { AuthForm } from '../components/AuthForm';
import {
  CURRENCY_OPTIONS,
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  getTimeZoneOptions,
} from '../utils/companyOptions';

const DEFAULT_VALUES = {
  companyName: '',
  currency: DEFAULT_CURRENCY,
  timeZone: DEFAULT_TIME_ZONE,
  name: '',
  email: '',
  password: '',
};

/** `onAlreadySetUp` runs when another phone has completed the setup first. */
export function SetupScreen({ onAlreadySetUp }) {
  const { setUp } = useSession();
  const [timeZoneOptions] = useState(getTimeZoneOptions);
  const form = useForm({ defaultValues: DEFAULT_VALUES });

  const submitForm = useFormSubmit(form, async values => {
    try {
      await setUp({
        ...values,
        companyName: values.companyName.trim(),
        name: values.name.trim(),
        email: values.email.trim(),
      });
    } catch (error) {
      if (error.code !== 'already_exists') {
        throw error;
      }
      showInfoToast('This company is already set up', 'Sign in to continue.');
      onAlreadySetUp();
    }
  });

  return (
    <AuthForm
      form={form}
      title="Welcome to Tillbook"
      message="Set up your company. You will be its superadmin, and can invite your team next."
    >
      <SectionHeader title="Your company" />
      <FormTextField
        name="companyName"
        label="Company name"
        icon="business-outline"
        rules={createTextRules("Enter your company's name")}
        autoCapitalize="words"
        nextField="name"
      />
      <FormSelect name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      <FormSelect
        name="timeZone"
        label="Time zone"
        hint="The currency and time zone can't be changed later."
        options={timeZoneOptions}
      />
      <SectionHeader title="Your account" />
      <FormTextField
        name="name"
        label="Your name"
        icon="person-outline"
        rules={createTextRules('Enter your name')}
        autoCapitalize="words"
        autoComplete="name"
        nextField="email"
      />
      <EmailField nextField="password" />
      <NewPasswordField returnKeyType="go" onSubmitEditing={submitForm} />
      <Button
        label="Create company"
        isBusy={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthForm>
  );
}
