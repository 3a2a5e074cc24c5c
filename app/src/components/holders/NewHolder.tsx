import { holderName, type HolderKind } from '@fleet/core/contract/holders';
import type { Named } from '@fleet/core/contract/replies';
import { useTranslation } from 'react-i18next';
import { useHolderForm } from '../../hooks/holder-form';
import { useHolder } from '../../hooks/holders';
import { blankDraft } from '../../utils/holder-draft';
import { Button } from '../Button';
import { HolderInputs } from './HolderInputs';

interface Props {
  kind: HolderKind;
  /** The plate or name that was searched for. */
  label: string;
  onReady(holder: Named): void;
}

/** Adds a vehicle or driver from inside the picker. */
export function NewHolder({ kind, label, onReady }: Props) {
  const { t } = useTranslation('fleet');
  const state = useHolderForm({
    kind,
    draft: blankDraft(label),
    onSaved: (holder) => onReady({ id: holder.id, name: holderName(holder) }),
  });
  const existing = useHolder(kind, state.existingId).data;
  return (
    <>
      <HolderInputs
        state={state}
        toExisting={(id) =>
          existing && (
            <Button
              variant="outline"
              icon="check"
              label={t('chooseExisting')}
              onPress={() => onReady({ id, name: holderName(existing) })}
            />
          )
        }
      />
      <Button
        writes
        label={t('picker.addAndChoose')}
        busy={state.form.formState.isSubmitting}
        onPress={state.submit}
      />
    </>
  );
}
