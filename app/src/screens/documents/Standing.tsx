import { spellDay } from '@fleet/core/calendar';
import type { DocumentDetail, DocumentSummary } from '@fleet/core/contract/documents';
import { gapBetween, isAwaitingStart } from '@fleet/core/cover';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStatusWindow } from '../../store/status-window';
import { GapNotice } from './GapNotice';

interface Props {
  document: DocumentSummary;
  versions: DocumentDetail['versions'] | undefined;
  onOpen(id: string): void;
}

/** What the status alone does not say: that a document is in history, has not started, or follows a gap. */
export function Standing({ document, versions = [], onOpen }: Props) {
  const { t } = useTranslation('documents');
  const { t: common } = useTranslation();
  const { today } = useStatusWindow();
  const { current, replacedById, issueDate, earlierPeriods = [] } = document;
  const lastingGaps = versions.flatMap((version, index) => {
    const next = versions[index + 1];
    const gap = next && gapBetween(version, next);
    return gap && gap.to >= today ? [gap] : [];
  });

  return (
    <>
      {replacedById && (
        <Notice
          tone="neutral"
          icon="history"
          title={t('page.replaced')}
          message={t('page.replacedHint')}
          action={
            <Button
              variant="link"
              label={t('page.openNewest')}
              onPress={() => onOpen(versions.at(-1)?.id ?? replacedById)}
            />
          }
        />
      )}
      {!current && !replacedById && (
        <Notice tone="neutral" icon="archive" title={t('page.archived')} message={t('page.archivedHint')} />
      )}
      {current && issueDate && isAwaitingStart(document, earlierPeriods, today) && (
        <Notice title={common('startsOn', { day: spellDay(issueDate) })} message={t('page.notYetValid')} />
      )}
      {lastingGaps.map((gap) => (
        <GapNotice key={gap.from} gap={gap} />
      ))}
    </>
  );
}
