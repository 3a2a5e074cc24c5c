import { type ArchiveImpact, type Holder, type HolderKind, holderName } from '@fleet/core/contract/holders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Loaded } from '../../components/States';
import { useArchiveImpact, useSetArchived } from '../../hooks/holders';
import { useCan, useOrganisation } from '../../hooks/session';
import { failureMessage } from '../../utils/failure';
import { spellInstant } from '../../utils/instants';
import { Fact } from './PaperFacts';

interface Props {
  kind: HolderKind;
  holder: Holder;
  onClose(): void;
}

function Impact({ kind, holder, onClose, impact }: Props & { impact: ArchiveImpact }) {
  const { t } = useTranslation('fleet');
  const { navigate } = useNavigation();
  const { timeZone } = useOrganisation();
  const canEditReminders = useCan('reminder.edit');
  const archiving = useSetArchived(kind, holder.id);
  const { documents, sharedDocuments, reminders, addressedReminders } = impact;

  function openReminder(reminderId: string, documentId: string) {
    onClose();
    if (canEditReminders) navigate('ReminderForm', { reminderId });
    else navigate('DocumentPage', { id: documentId });
  }

  return (
    <>
      <Fact icon="history" ink="text" text={t('archive.documents', { count: documents })} />
      {sharedDocuments > 0 && (
        <Fact icon="link" ink="text" text={t('archive.shared', { count: sharedDocuments })} />
      )}
      <Fact icon="bell-slash" ink="text" text={t('archive.reminders', { count: reminders })} />
      <Notice tone="neutral" message={t(`${kind}.archiveNote`)} />
      {addressedReminders.length > 0 && <SectionLabel>{t('archive.addressed')}</SectionLabel>}
      {addressedReminders.map(({ id, documentId, documentTitle, sendAt }) => (
        <ListRow
          key={id}
          look="inset"
          edge="warning"
          title={documentTitle}
          subtitle={spellInstant(sendAt, timeZone)}
          onPress={() => openReminder(id, documentId)}
        />
      ))}
      <Notice tone="danger" message={archiving.error ? failureMessage(archiving.error) : undefined} />
      <Button
        writes
        label={t('page.archive')}
        busy={archiving.isPending}
        onPress={() => archiving.mutate(true, { onSuccess: onClose })}
      />
    </>
  );
}

/** Says what archiving affects before it is done. */
export function ArchiveSheet(props: Props) {
  const { t } = useTranslation('fleet');
  const query = useArchiveImpact(props.kind, props.holder.id);
  return (
    <Sheet title={t('archive.title', { name: holderName(props.holder) })} onClose={props.onClose}>
      <Loaded query={query}>{(impact) => <Impact {...props} impact={impact} />}</Loaded>
    </Sheet>
  );
}
