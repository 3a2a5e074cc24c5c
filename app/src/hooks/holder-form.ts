import type { Holder, HolderKind } from '@fleet/core/contract/holders';
import { useWatch } from 'react-hook-form';
import { failureDetails } from '../utils/failure';
import { type HolderDraft, draftSchemaOf } from '../utils/holder-draft';
import { submitter, useCheckedForm } from './forms';
import { useSaveHolder } from './holders';

interface Options {
  kind: HolderKind;
  /** With none, the form adds a holder. */
  id?: string;
  draft: HolderDraft;
  onSaved(holder: Holder): void;
}

export function useHolderForm({ kind, id, draft, onSaved }: Options) {
  // The form may open on a cached copy. Fields that nobody has typed in follow the fresh one.
  const form = useCheckedForm(draftSchemaOf(kind), draft, {
    values: draft,
    resetOptions: { keepDirtyValues: true },
  });
  const save = useSaveHolder(kind, id);
  const plate = useWatch({ control: form.control, name: 'plate' });
  const changed = Object.keys(form.formState.dirtyFields);
  const sent = save.variables?.details;
  const refusedPlate = sent && 'plate' in sent && sent.plate;
  return {
    kind,
    form,
    submit: submitter(form, async (details) => onSaved(await save.mutateAsync({ details, changed }))),
    /** The vehicle that already has the plate that is typed. */
    existingId: plate.trim() === refusedPlate ? failureDetails(save.error)?.existingId : undefined,
  };
}

export type HolderFormState = ReturnType<typeof useHolderForm>;
