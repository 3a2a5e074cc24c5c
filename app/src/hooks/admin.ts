import type { Device } from '@fleet/core/contract/devices';
import { useMutation } from '@tanstack/react-query';
import { deviceCalls, readLoginLog, roleCalls, userCalls } from '../api/admin';
import { queryCache } from '../api/query-cache';
import type { LogDays } from './deliveries';
import { reportFailure, usePagedQuery, useWrite } from './requests';

export type { DeviceAnswer } from '../api/admin';

// Requests expire, other admins answer them and people sign in, all with no write from this device.
const LIVE = { refetchInterval: 15_000 };

export const useUserList = () => usePagedQuery(['admin', 'users'], userCalls.list);
export const useInviteUser = () => useWrite(userCalls.invite);
export const useUpdateUser = () => useWrite(userCalls.update);

export const useRoleList = () => usePagedQuery(['admin', 'roles'], roleCalls.list, { all: true });
export const useCreateRole = () => useWrite(roleCalls.create);
export const useRenameRole = () => useWrite(roleCalls.update);
export const useDeleteRole = () => useWrite(roleCalls.remove);

/** Pending until the roles are read again, so that the next change starts from this one. */
export const useSetPermissions = () =>
  useMutation({
    mutationFn: roleCalls.update,
    onError: reportFailure,
    onSuccess: () => queryCache.invalidateQueries(),
  });

export const useDevicesThatAre = (status: Device['status']) =>
  usePagedQuery(
    ['admin', 'devices', status],
    (cursor, signal) => deviceCalls.list({ status, cursor }, signal),
    LIVE,
  );
export const useAnswerDevice = () => useWrite(deviceCalls.answer);

export const useLoginEntries = (days: LogDays) =>
  usePagedQuery(
    ['admin', 'logins', days],
    (cursor, signal) => readLoginLog({ ...days, cursor }, signal),
    LIVE,
  );
