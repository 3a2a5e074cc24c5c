import { useQuery } from '@tanstack/react-query';
import { listTimeZones, saveOrganisation } from '../api/organisation';
import { useWrite } from './requests';

export const useSaveOrganisation = () => useWrite(saveOrganisation);

/** From the server, since a phone's JavaScript engine cannot list them. */
export const useTimeZones = () => useQuery({ queryKey: ['time-zones'], queryFn: listTimeZones });
