import type { Role } from '@fleet/core/contract/roles';
import { type Permission, PERMISSIONS } from '@fleet/core/permissions';
import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { PlusButton } from '../../components/Button';
import { Glyph } from '../../components/Glyph';
import { Card } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRoleList, useSetPermissions } from '../../hooks/admin';
import { useOnline, useSignedInUser } from '../../hooks/session';
import { askToConfirm } from '../../store/notices';
import { themedStyles } from '../../theme';
import { RoleSheet } from './RoleSheet';

/** Rows line up across columns by having one height, which grows with the text size. */
const useRowHeight = () => ({ height: 54 * useWindowDimensions().fontScale });

function RoleColumn({ role, onEdit }: { role: Role; onEdit(): void }) {
  const { t } = useTranslation('accounts');
  const [styles, row, online] = [useStyles(), useRowHeight(), useOnline()];
  const isMine = useSignedInUser().roleId === role.id;
  const { mutate, isPending, variables } = useSetPermissions();
  const held = (isPending && variables.permissions) || role.permissions;

  async function toggle(permission: Permission) {
    const question = {
      title: t('roles.ownAdminTitle'),
      message: t('roles.ownAdminMessage'),
      confirmLabel: t('roles.ownAdminConfirm'),
      destructive: true,
    };
    if (isMine && permission === 'admin' && !(await askToConfirm(question))) return;
    mutate({ id: role.id, permissions: xor(held, [permission]) });
  }

  return (
    <View style={styles.column}>
      <Touchable
        aria-label={t('roles.edit', { name: role.name })}
        onPress={onEdit}
        style={[row, styles.head]}
      >
        <Text variant="caption" ink="accent" bold centred numberOfLines={2}>
          {role.name}
        </Text>
      </Touchable>
      {PERMISSIONS.map((permission) => {
        const checked = held.includes(permission);
        return (
          <Touchable
            key={permission}
            role="checkbox"
            aria-checked={checked}
            aria-label={t('roles.cell', {
              role: role.name,
              permission: t(`roles.permissions.${permission}`),
            })}
            disabled={!online || isPending}
            onPress={() => toggle(permission)}
            style={[row, styles.cell]}
          >
            <View style={[styles.box, checked && styles.checked]}>
              {checked && <Glyph name="check" size={12} ink="onFill" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function RoleMatrix() {
  const { t } = useTranslation('accounts');
  const [styles, row] = [useStyles(), useRowHeight()];
  const query = useRoleList();
  const [editing, setEditing] = useState<{ role?: Role }>();
  return (
    <Page
      title={t('menu.Roles')}
      onRefresh={query.refetch}
      floating={<PlusButton label={t('roles.add')} onPress={() => setEditing({})} />}
    >
      <Text variant="small" ink="muted">
        {t('roles.hint')}
      </Text>
      <Loaded query={query}>
        {(roles) => (
          <Card style={styles.matrix}>
            <View style={styles.labels}>
              <View style={row} />
              {PERMISSIONS.map((permission) => (
                <View key={permission} style={[row, styles.cell, styles.label]}>
                  <Text variant="small">{t(`roles.permissions.${permission}`)}</Text>
                </View>
              ))}
            </View>
            <ScrollView horizontal contentContainerStyle={styles.columns}>
              {roles.map((role) => (
                <RoleColumn key={role.id} role={role} onEdit={() => setEditing({ role })} />
              ))}
            </ScrollView>
          </Card>
        )}
      </Loaded>
      {editing && (
        <RoleSheet role={editing.role} roles={query.data ?? []} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ border, muted, primary }) => ({
  matrix: { flexDirection: 'row', padding: 0, gap: 0, overflow: 'hidden' },
  labels: { width: '36%' },
  label: { alignItems: 'flex-start', paddingLeft: 12 },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1, width: 60 },
  head: { paddingHorizontal: 2 },
  cell: { alignItems: 'center', justifyContent: 'center', borderTopWidth: 1, borderTopColor: border },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: muted,
  },
  checked: { backgroundColor: primary.fill, borderColor: primary.ink },
}));
