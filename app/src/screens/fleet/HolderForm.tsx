import type { HolderKind } from '@fleet/core/contract/holders';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HolderInputs } from '../../components/holders/HolderInputs';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { useDiscardGuard } from '../../hooks/forms';
import { useHolderForm } from '../../hooks/holder-form';
import { useHolder } from '../../hooks/holders';
import type { ScreenProps } from '../../navigation/routes';
import { blankDraft, draftOfHolder, type HolderDraft } from '../../utils/holder-draft';
import { kindIn } from './looks';

interface EditorProps extends Pick<ScreenProps<'HolderForm'>, 'navigation'> {
  kind: HolderKind;
  id?: string;
  title: string;
  draft: HolderDraft;
}

function Editor({ kind, id, title, draft, navigation }: EditorProps) {
  const { t } = useTranslation(['fleet', 'common']);
  const state = useHolderForm({
    kind,
    id,
    draft,
    onSaved(holder) {
      markSaved();
      if (id) navigation.goBack();
      else navigation.replace('HolderPage', { kind, id: holder.id });
    },
  });
  const { isDirty, isSubmitting } = state.form.formState;
  const markSaved = useDiscardGuard(isDirty);
  return (
    <Page
      title={title}
      footer={<Button writes label={t('common:save')} busy={isSubmitting} onPress={state.submit} />}
    >
      <HolderInputs
        state={state}
        toExisting={(existingId) => (
          <Button
            variant="outline"
            icon="truck"
            label={t('openExisting')}
            onPress={() => navigation.push('HolderPage', { kind, id: existingId })}
          />
        )}
      />
    </Page>
  );
}

export function HolderForm({ route: { params }, navigation }: ScreenProps<'HolderForm'>) {
  const { t } = useTranslation('fleet');
  const kind = kindIn(params.kind);
  const query = useHolder(kind, params.id);
  const title = t(params.id ? `${kind}.edit` : `${kind}.add`);
  if (params.id && !query.data) {
    return (
      <Page title={title}>
        <Loaded query={query}>{() => null}</Loaded>
      </Page>
    );
  }
  const draft = query.data ? draftOfHolder(query.data) : blankDraft();
  return <Editor kind={kind} id={params.id} title={title} draft={draft} navigation={navigation} />;
}
