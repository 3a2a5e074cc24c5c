import type { Named } from '@fleet/core/contract/replies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDocuments } from '../../hooks/open-documents';
import { type SharedRecord, useRemoveShared } from '../../hooks/removal';
import { useCan, useOnline } from '../../hooks/session';
import { showToast } from '../../store/notices';
import { failureDetails, failureMessage } from '../../utils/failure';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet, SheetOption } from '../Sheet';
import { Text } from '../Text';
import { MoveTargets } from './MoveTargets';

type Step =
  | { name: 'confirm' }
  | { name: 'blocked' | 'choose'; count: number }
  | { name: 'move'; count: number; target: Named };

interface Props {
  record: SharedRecord;
  onRemoved(): void;
  /** Offered as a way out of a blocked deletion. */
  onArchive?(): void;
  onClose(): void;
}

/** Deletes a vehicle, driver, category or type and, when documents block that, offers the ways out. */
export function RemovalSheet({ record, onRemoved, onArchive, onClose }: Props) {
  const { t } = useTranslation(['fleet', 'common']);
  const [step, setStep] = useState<Step>({ name: 'confirm' });
  const removal = useRemoveShared(record);
  const openDocuments = useOpenDocuments();
  const [canSee, canMove, online] = [useCan('doc.view'), useCan('doc.edit'), useOnline()];
  const { kind, id, name } = record;

  function goTo(next: Step) {
    removal.reset();
    setStep(next);
  }

  async function remove(toId?: string) {
    try {
      await removal.mutateAsync(toId);
      showToast(t('removal.done', { name }));
      onRemoved();
    } catch (error) {
      const count = failureDetails(error)?.count;
      if (count) goTo({ name: 'blocked', count });
    }
  }

  function seeDocuments() {
    onClose();
    openDocuments({ [`${kind}Id`]: id, scope: 'all' });
  }

  const question = (message: string, label: string, toId?: string) => (
    <>
      <Text ink="muted" centred>
        {message}
      </Text>
      <Notice tone="danger" message={removal.error ? failureMessage(removal.error) : undefined} />
      <Button
        writes
        variant="destructive"
        label={label}
        busy={removal.isPending}
        onPress={() => remove(toId)}
      />
    </>
  );

  if (step.name === 'confirm') {
    return (
      <Sheet title={t('removal.title', { name })} onClose={onClose}>
        {question(t(kind === 'category' ? 'removal.categoryHint' : 'removal.hint'), t('common:delete'))}
      </Sheet>
    );
  }

  const { count } = step;
  const backToBlocked = () => goTo({ name: 'blocked', count });
  if (step.name === 'move') {
    const words = { name, count, target: step.target.name };
    const message =
      t('removal.moveHint', words) + (kind === 'category' ? ` ${t('removal.moveTypesHint')}` : '');
    return (
      <Sheet title={t('removal.moveTitle', words)} onClose={backToBlocked}>
        {question(message, t('removal.moveAndDelete'), step.target.id)}
      </Sheet>
    );
  }
  if (step.name === 'choose') {
    return (
      <Sheet centred title={t(`removal.move.${kind}`)} onClose={backToBlocked}>
        <MoveTargets from={record} onPick={(target) => goTo({ name: 'move', count, target })} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('removal.blockedTitle', { name })} closeLabel={t('common:close')} onClose={onClose}>
      <Notice icon="link" message={t('removal.blocked', { count })} />
      {canSee && <SheetOption icon="file-alt" label={t('removal.see', { count })} onPress={seeDocuments} />}
      {canMove && (
        <SheetOption
          icon="exchange-alt"
          label={t(`removal.move.${kind}`)}
          disabled={!online}
          onPress={() => goTo({ name: 'choose', count })}
        />
      )}
      {onArchive && (
        <SheetOption icon="archive" label={t('removal.archive')} disabled={!online} onPress={onArchive} />
      )}
    </Sheet>
  );
}
