import { isCalendarDate, spellDate } from '@fleet/core/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, SectionLabel } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCategories, useTypes } from '../../hooks/catalogue';
import type { DocumentEditor } from '../../hooks/document-editor';
import type { DocumentDraft } from '../../utils/document-draft';
import type { DocumentPart } from '../../utils/document-merge';
import type { Overtaken } from '../../utils/save-over';

function useSpellPart(): (part: DocumentPart, draft: DocumentDraft) => string {
  const { t } = useTranslation('documents');
  const catalogue = [...(useCategories().data ?? []), ...(useTypes().data ?? [])];
  function spell(part: DocumentPart, draft: DocumentDraft): string | null {
    if (part === 'classification') {
      const chosen = catalogue.filter(({ id }) => id === draft.categoryId || id === draft.typeId);
      return chosen.map(({ name }) => name).join(' · ');
    }
    const value = draft[part];
    if (Array.isArray(value)) return value.map(({ name }) => name).join(', ');
    return value && isCalendarDate(value) ? spellDate(value) : value;
  }
  return (part, draft) => spell(part, draft) || t('field.blank');
}

interface Props {
  editor: DocumentEditor;
  edits: Overtaken;
  saveButton: ReactNode;
}

/** Shows what someone else saved meanwhile, and asks about each field that both changed. */
export function OvertakenSheet({ editor, edits: { theirs, taken, clashes }, saveButton }: Props) {
  const { t } = useTranslation('documents');
  const { t: common } = useTranslation();
  const spellPart = useSpellPart();
  const mine = editor.form.getValues();
  const bothNotes = { ...theirs, notes: [theirs.notes, mine.notes].join('\n\n') };
  const option = (title: string, text: string, onPress: () => void) => (
    <ListRow look="inset" title={title} onPress={onPress}>
      <Text variant="small">{text}</Text>
    </ListRow>
  );

  return (
    <Sheet title={t('overtaken.title')} closeLabel={common('discard.cancel')} onClose={editor.closeReview}>
      {taken.length > 0 && <Text ink="muted">{t('overtaken.taken')}</Text>}
      {taken.map((part) => (
        <ListRow
          key={part}
          look="inset"
          edge="accent"
          title={t(`field.${part}`)}
          subtitle={spellPart(part, mine)}
        />
      ))}
      <Text ink="muted">{t(clashes.length > 0 ? 'overtaken.clashes' : 'overtaken.saveAgain')}</Text>
      {clashes.map((part) => (
        <Column key={part} gap={8}>
          <SectionLabel>{t(`field.${part}`)}</SectionLabel>
          {option(t('overtaken.mine'), spellPart(part, mine), () => editor.settle(part))}
          {option(t('overtaken.theirs'), spellPart(part, theirs), () => editor.settle(part, theirs))}
          {part === 'notes' && !!theirs.notes && !!mine.notes && (
            <Button
              variant="outline"
              label={t('overtaken.both')}
              onPress={() => editor.settle(part, bothNotes)}
            />
          )}
        </Column>
      ))}
      {clashes.length === 0 && saveButton}
    </Sheet>
  );
}
