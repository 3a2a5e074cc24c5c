import { type Category, type DocType, typeFields } from '@fleet/core/contract/catalogue';
import { HOLDER_KINDS } from '@fleet/core/contract/holders';
import { searchableText } from '@fleet/core/search';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Chip';
import { DraftSheet } from '../../components/DraftSheet';
import { FieldFrame, FormText } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { useSaveCategory, useSaveType } from '../../hooks/catalogue';
import { submitter, useCheckedForm } from '../../hooks/forms';

/** A category or a type. One with no `id` is being added. */
export type Entry =
  ({ kind: 'category' } & Partial<Category>) | ({ kind: 'type'; categoryId: string } & Partial<DocType>);

interface Props {
  entry: Entry;
  /** The entries that it is listed with. */
  siblings: readonly { id: string; name: string }[];
  onDelete?(): void;
  onClose(): void;
}

export function EntrySheet({ entry, siblings, onDelete, onClose }: Props) {
  const { t } = useTranslation(['fleet', 'common']);
  const [saveCategory, saveType] = [useSaveCategory(), useSaveType()];
  const isFree = (name: string) =>
    name === entry.name ||
    siblings.every((other) => other.id === entry.id || searchableText(other.name) !== searchableText(name));
  const schema = typeFields
    .pick({ name: true, requiredFor: true })
    .refine(({ name }) => isFree(name), { path: ['name'], error: t('catalogue.taken') });
  const form = useCheckedForm(schema, {
    name: entry.name ?? '',
    requiredFor: (entry.kind === 'type' && entry.requiredFor) || null,
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = submitter(form, async ({ name, requiredFor = null }) => {
    if (entry.kind === 'category') await saveCategory.mutateAsync({ id: entry.id, name });
    else await saveType.mutateAsync({ id: entry.id, categoryId: entry.categoryId, name, requiredFor });
    onClose();
  });

  const holders = [
    { value: 'none' as const, label: t('catalogue.nobody') },
    ...HOLDER_KINDS.map((value) => ({ value, label: t(`${value}.plural`) })),
  ];
  return (
    <DraftSheet
      unsaved={isDirty}
      title={t(`catalogue.${entry.id ? 'edit' : 'add'}.${entry.kind}`)}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('field.name')}
        required
        autoFocus={!entry.id}
        onSubmitEditing={submit}
      />
      {entry.kind === 'type' && (
        <Controller
          control={form.control}
          name="requiredFor"
          render={({ field }) => (
            <FieldFrame label={t('catalogue.requiredFor')} hint={t('catalogue.requiredHint')}>
              <Segments
                options={holders}
                value={field.value ?? 'none'}
                onChange={(value) => field.onChange(value === 'none' ? null : value)}
              />
            </FieldFrame>
          )}
        />
      )}
      <Notice tone="danger" message={errors.root?.message} />
      <Button writes label={t('common:save')} busy={isSubmitting} onPress={submit} />
      {onDelete && (
        <Button writes variant="danger" icon="trash-alt" label={t('common:delete')} onPress={onDelete} />
      )}
    </DraftSheet>
  );
}
