import type { Holder, HolderKind } from '@fleet/core/contract/holders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { useDownloadPaperwork } from '../../hooks/paperwork';
import { useOnline } from '../../hooks/session';

export function PaperworkCard({ kind, holder }: { kind: HolderKind; holder: Holder }) {
  const { t } = useTranslation('fleet');
  const download = useDownloadPaperwork(kind, holder);
  const [chosen, setChosen] = useState<boolean>();
  // An archived holder's own documents are all in history.
  const withHistory = chosen ?? holder.archived;
  return (
    <Card heading={t('paperwork.title')}>
      <SwitchRow
        label={t('paperwork.withHistory')}
        hint={t('paperwork.hint')}
        value={withHistory}
        onChange={setChosen}
      />
      <Button
        variant="outline"
        icon="file-archive"
        label={t('paperwork.download')}
        disabled={!useOnline()}
        busy={download.isPending}
        onPress={() => download.mutate(withHistory)}
      />
    </Card>
  );
}
