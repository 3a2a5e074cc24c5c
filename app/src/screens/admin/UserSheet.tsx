import type { Role } from '@fleet/core/contract/roles';
import type { Invitation, Member } from '@fleet/core/contract/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ChoiceRow } from '../../components/Select';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useInviteUser, useUpdateUser } from '../../hooks/admin';
import { failureMessage } from '../../utils/failure';

interface Props {
  user: Member;
  roles: Role[];
  onInvited(invitation: Invitation): void;
  onClose(): void;
}

export function UserSheet({ user, roles, onInvited, onClose }: Props) {
  const { t } = useTranslation('accounts');
  const [roleId, setRoleId] = useState(user.roleId);
  const [update, invite] = [useUpdateUser(), useInviteUser()];
  const { id, active, email, name } = user;
  const error = update.error ?? invite.error;
  const change = (fields: Partial<Pick<Member, 'roleId' | 'active'>>) =>
    update.mutate({ id, ...fields }, { onSuccess: onClose });
  function showLink(invitation: Invitation) {
    onClose();
    onInvited(invitation);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <SectionLabel>{t('users.role')}</SectionLabel>
      {roles.map((role) => (
        <ChoiceRow
          key={role.id}
          name={role.name}
          selected={role.id === roleId}
          onPress={() => setRoleId(role.id)}
        />
      ))}
      <Notice tone="danger" message={error ? failureMessage(error) : undefined} />
      <Button
        writes
        label={t('users.changeRole')}
        disabled={roleId === user.roleId}
        busy={update.isPending && 'roleId' in update.variables}
        onPress={() => change({ roleId })}
      />
      {active && user.invited && (
        <Button
          writes
          variant="outline"
          label={t('users.resend')}
          busy={invite.isPending}
          onPress={() => invite.mutate({ email, name, roleId: user.roleId }, { onSuccess: showLink })}
        />
      )}
      <Button
        writes
        variant={active ? 'danger' : 'outline'}
        label={t(active ? 'users.deactivate' : 'users.reactivate')}
        busy={update.isPending && 'active' in update.variables}
        onPress={() => change({ active: !active })}
      />
      {active && (
        <Text variant="caption" ink="muted" centred>
          {t('users.deactivateNote')}
        </Text>
      )}
    </Sheet>
  );
}
