import { daysFromTo } from '@fleet/core/calendar';
import type { DocumentDetail } from '@fleet/core/contract/documents';
import { type Holder, holderName } from '@fleet/core/contract/holders';
import { remindersForNewExpiry } from '@fleet/core/reminders';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/Field';
import { HolderPicker } from '../../components/holders/HolderPicker';
import { SectionLabel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useTypes } from '../../hooks/catalogue';
import { addDocument, useDocumentEditor } from '../../hooks/document-editor';
import { useDocument } from '../../hooks/documents';
import { useHolder } from '../../hooks/holders';
import { useDocumentReminders, usePresent } from '../../hooks/reminders';
import type { ScreenProps } from '../../navigation/routes';
import { BLANK_DRAFT, type DocumentDraft, draftFields, draftOf } from '../../utils/document-draft';
import { ClassificationFields } from './ClassificationFields';
import { EditorPage } from './EditorPage';
import { PeriodFields, useTypedDates } from './PeriodFields';
import { ReminderPlan } from './ReminderPlan';

const LINK_FIELDS = [
  { kind: 'vehicle', name: 'vehicles' },
  { kind: 'driver', name: 'drivers' },
] as const;

function Fields({ title, start, stored }: { title: string; start: DocumentDraft; stored?: DocumentDetail }) {
  const { t } = useTranslation('documents');
  const editor = useDocumentEditor({ schema: draftFields, start, stored, create: addDocument });
  const { base, form } = editor;
  const { expiryDate } = useTypedDates(editor);
  const reminders = useDocumentReminders(stored?.id).data ?? [];
  const present = usePresent();
  const [moveReminders, setMoveReminders] = useState(true);
  const daysMoved = base && expiryDate ? daysFromTo(base.expiryDate, expiryDate) : 0;
  const plan = remindersForNewExpiry(daysMoved === 0 ? [] : reminders, daysMoved, present());
  const earlier = base?.versions.filter((version) => version.expiryDate < base.expiryDate) ?? [];

  return (
    <EditorPage
      editor={editor}
      title={title}
      saveLabel={t('form.save')}
      moveReminders={moveReminders && plan.moved.length > 0}
    >
      <FormText required control={form.control} name="title" label={t('field.title')} />
      <ClassificationFields editor={editor} />
      <FormText
        control={form.control}
        name="number"
        label={t('field.number')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PeriodFields editor={editor} heading={t('form.validity')} earlier={earlier} />
      <ReminderPlan purpose="move" plan={plan} value={moveReminders} onChange={setMoveReminders} />
      <SectionLabel>{t('form.links')}</SectionLabel>
      {LINK_FIELDS.map(({ kind, name }) => (
        <Controller
          key={kind}
          control={form.control}
          name={name}
          render={({ field }) => <HolderPicker kind={kind} value={field.value} onChange={field.onChange} />}
        />
      ))}
      <FormText multiline control={form.control} name="notes" label={t('field.notes')} />
    </EditorPage>
  );
}

const asLinks = (holder?: Holder) => (holder ? [{ id: holder.id, name: holderName(holder) }] : []);

/** Opens on the document to edit, or on a new one with the link and type that the last screen chose. */
export function DocumentForm({ route }: ScreenProps<'DocumentForm'>) {
  const { id, vehicleId, driverId, typeId } = route.params ?? {};
  const { t } = useTranslation('documents');
  const title = t(id ? 'form.editTitle' : 'form.addTitle');
  const document = useDocument(id);
  const vehicle = useHolder('vehicle', vehicleId);
  const driver = useHolder('driver', driverId);
  const types = useTypes();

  const needed = [id && document, vehicleId && vehicle, driverId && driver, typeId && types];
  const awaited = needed.find((query) => query && query.data === undefined);
  if (awaited) {
    return (
      <Page title={title}>
        <Loaded<unknown> query={awaited}>{() => null}</Loaded>
      </Page>
    );
  }

  const type = types.data?.find((each) => each.id === typeId);
  const prefilled = {
    ...BLANK_DRAFT,
    ...(type && { title: type.name, categoryId: type.categoryId, typeId: type.id }),
    vehicles: asLinks(vehicle.data),
    drivers: asLinks(driver.data),
  };
  return (
    <Fields
      key={id}
      title={title}
      stored={document.data}
      start={document.data ? draftOf(document.data) : prefilled}
    />
  );
}
