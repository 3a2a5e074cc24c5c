import { sessionRoutes } from '@fleet/core/contract/sessions';
import { useTranslation } from 'react-i18next';
import { PasswordInput } from '../../components/accounts/CredentialFields';
import { SubmitRow } from '../../components/accounts/SubmitRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { submitter, useCheckedForm } from '../../hooks/forms';
import { eraseOwnData } from '../../hooks/own-account';

export function ErasureSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('accounts');
  const form = useCheckedForm(sessionRoutes.eraseMe.body, { password: '' });
  return (
    <Sheet title={t('settings.erase')} onClose={onClose}>
      <Text ink="muted" centred>
        {t('settings.eraseWarning')}
      </Text>
      <PasswordInput control={form.control} name="password" />
      <SubmitRow
        writes
        control={form.control}
        variant="destructive"
        label={t('settings.eraseConfirm')}
        onPress={submitter(form, eraseOwnData)}
      />
    </Sheet>
  );
}
