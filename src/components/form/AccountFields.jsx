import { EMAIL_RULES, NEW_PASSWORD_RULES } from '../../utils/fieldRules';
import { FormTextField } from './FormFields';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="name@example.com"
      rules={EMAIL_RULES}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps) {
  return (
    <FormTextField
      name="password"
      label="Password"
      icon="lock-closed-outline"
      hint="At least 8 characters"
      rules={NEW_PASSWORD_RULES}
      isPassword
      autoComplete="new-password"
      {...fieldProps}
    />
  );
}
