import { MIN_PASSWORD_LENGTH } from '@fleet/core/contract/sessions';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { IconButton } from '../Button';
import { type Bound, FormText } from '../Field';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & TextInputProps;

export function EmailInput<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation('accounts');
  return (
    <FormText
      label={t('signIn.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` lets a password manager suggest one. */
export function PasswordInput<Values extends FieldValues, Output>({
  isNew,
  label,
  ...props
}: Props<Values, Output> & { isNew?: boolean; label?: string }) {
  const { t } = useTranslation('accounts');
  const [shown, setShown] = useState(false);
  return (
    <FormText
      label={label ?? t('signIn.password')}
      hint={isNew ? t('signIn.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? 'eye-slash' : 'eye'}
          ink="muted"
          label={t(shown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
