import { type Holder, type HolderKind, holderName } from '@fleet/core/contract/holders';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { RemovalSheet } from '../../components/removal/RemovalSheet';
import { Sheet, SheetOption } from '../../components/Sheet';
import { useCan } from '../../hooks/session';
import { ArchiveSheet } from './ArchiveSheet';

interface Props {
  kind: HolderKind;
  holder: Holder;
  onRemoved(): void;
}

/** The header's actions, for those who may change the fleet. */
export function HolderMenu({ kind, holder, onRemoved }: Props) {
  const { t } = useTranslation(['fleet', 'common']);
  const { navigate } = useNavigation();
  const [sheet, setSheet] = useState<'menu' | 'archive' | 'delete'>();
  if (!useCan('fleet.edit')) return null;

  const [id, name] = [holder.id, holderName(holder)];
  const close = () => setSheet(undefined);
  const archive = holder.archived ? undefined : () => setSheet('archive');
  return (
    <>
      <IconButton
        writes
        icon="pen"
        label={t(`${kind}.edit`)}
        onPress={() => navigate('HolderForm', { kind, id })}
      />
      <IconButton writes icon="ellipsis-v" label={t('page.more')} onPress={() => setSheet('menu')} />
      <Sheet visible={sheet === 'menu'} title={name} onClose={close}>
        {archive && <SheetOption icon="archive" label={t('page.archive')} onPress={archive} />}
        <SheetOption danger icon="trash-alt" label={t('common:delete')} onPress={() => setSheet('delete')} />
      </Sheet>
      {sheet === 'archive' && <ArchiveSheet kind={kind} holder={holder} onClose={close} />}
      {sheet === 'delete' && (
        <RemovalSheet record={{ kind, id, name }} onRemoved={onRemoved} onArchive={archive} onClose={close} />
      )}
    </>
  );
}
