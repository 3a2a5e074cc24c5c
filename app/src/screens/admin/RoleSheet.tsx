import { type Role, roleFields } from '@fleet/core/contract/roles';
import { useTranslation } from 'react-i18next';
import { SubmitRow } from '../../components/accounts/SubmitRow';
import { Button } from '../../components/Button';
import { FormText } from '../../components/Field';
import { Sheet } from '../../components/Sheet';
import { useCreateRole, useDeleteRole, useRenameRole } from '../../hooks/admin';
import { submitter, useCheckedForm } from '../../hooks/forms';
import { askToConfirm } from '../../store/notices';

/** Names a new role, or renames or deletes the given one. */
export function RoleSheet({ role, roles, onClose }: { role?: Role; roles: Role[]; onClose(): void }) {
  const { t } = useTranslation('accounts');
  const { t: common } = useTranslation();
  const [create, rename, remove] = [useCreateRole(), useRenameRole(), useDeleteRole()];
  const isFree = ({ name }: { name: string }) =>
    !roles.some((other) => other.id !== role?.id && other.name.toLowerCase() === name.toLowerCase());
  const fields = roleFields.pick({ name: true }).refine(isFree, { path: ['name'], error: t('roles.twin') });
  const form = useCheckedForm(fields, { name: role?.name ?? '' });
  const submit = submitter(form, async ({ name }) => {
    await (role
      ? rename.mutateAsync({ id: role.id, name })
      : create.mutateAsync({ name, permissions: ['doc.view'] }));
    onClose();
  });

  async function deleteRole({ id, name }: Role) {
    onClose();
    const question = {
      title: t('roles.deleteTitle', { name }),
      confirmLabel: common('delete'),
      destructive: true,
    };
    if (await askToConfirm(question)) remove.run(id);
  }

  return (
    <Sheet title={role ? t('roles.edit', { name: role.name }) : t('roles.add')} onClose={onClose}>
      <FormText
        control={form.control}
        name="name"
        label={t('roles.name')}
        autoFocus={!role}
        onSubmitEditing={submit}
      />
      <SubmitRow writes control={form.control} label={common('save')} onPress={submit} />
      {role && <Button writes variant="danger" label={common('delete')} onPress={() => deleteRole(role)} />}
    </Sheet>
  );
}
