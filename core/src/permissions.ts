export const PERMISSIONS = [
  'doc.view',
  'doc.edit',
  'doc.delete',
  'fleet.edit',
  'reminder.edit',
  'share',
  'admin',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const DEFAULT_ROLES = {
  Admin: PERMISSIONS,
  Manager: PERMISSIONS.filter((permission) => permission !== 'admin'),
  Viewer: ['doc.view'],
} as const satisfies Record<string, readonly Permission[]>;

export const holdsAll = (held: readonly Permission[], needed: readonly Permission[]): boolean =>
  needed.every((permission) => held.includes(permission));
