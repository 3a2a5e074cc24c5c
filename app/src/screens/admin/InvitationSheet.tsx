import type { Invitation } from '@fleet/core/contract/users';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useEntryOptions } from '../../hooks/sign-in';

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const { t } = useTranslation('accounts');
  const { t: common } = useTranslation();
  const { name, email, inviteUrl } = invitation;
  const options = useEntryOptions().data;
  return (
    <Sheet title={t('users.linkTitle', { name })} closeLabel={common('done')} onClose={onClose}>
      {options && (
        <Text centred>
          {options.sendsEmail ? t('users.linkEmailed', { email }) : t('users.linkNotEmailed')}
        </Text>
      )}
      <TextField
        label={t('users.link')}
        hint={t('users.linkHint')}
        value={inviteUrl}
        readOnly
        selectTextOnFocus
      />
      {Platform.OS !== 'web' && (
        <Button
          icon="share-alt"
          label={t('users.share')}
          onPress={() => Share.share({ message: inviteUrl })}
        />
      )}
    </Sheet>
  );
}
