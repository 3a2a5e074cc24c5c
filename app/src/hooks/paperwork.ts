import { type Holder, type HolderKind, holderName } from '@fleet/core/contract/holders';
import { paperworkRoutes } from '@fleet/core/contract/paperwork';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../services/save-file';
import { useStatusWindow } from '../store/status-window';
import { reportFailure } from './requests';

export function useDownloadPaperwork(kind: HolderKind, holder: Holder) {
  const { t } = useTranslation('fleet');
  const { today } = useStatusWindow();
  const route = paperworkRoutes[kind];
  return useMutation({
    mutationFn: (history: boolean) =>
      saveFile({
        route,
        params: { id: holder.id },
        query: { history },
        fileName: t('paperwork.fileName', { name: holderName(holder), date: today }),
        mimeType: route.produces,
      }),
    onError: reportFailure,
  });
}
