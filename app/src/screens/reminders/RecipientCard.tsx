import { useTranslation } from 'react-i18next';
import { type Control, useController, useWatch } from 'react-hook-form';
import { IconButton } from '../../components/Button';
import { FormText } from '../../components/Field';
import { Card, Column } from '../../components/Layout';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { type ReminderDraft, type ReminderRequest, togglesOf } from '../../utils/reminder-draft';

interface Props {
  control: Control<ReminderDraft, unknown, ReminderRequest>;
  index: number;
  /** Absent for the only recipient. */
  onRemove?(): void;
}

export function RecipientCard({ control, index, onRemove }: Props) {
  const { t } = useTranslation('messaging');
  const name = `recipients.${index}` as const;
  const typed = useWatch({ control, name });
  const email = useController({ control, name: `${name}.viaEmail` });
  const chat = useController({ control, name: `${name}.viaChat` });
  const { viaEmail, viaChat } = togglesOf(typed);
  const hasEmail = typed.email.trim() !== '';
  const number = index + 1;
  const heading = t('form.recipient', { number });

  return (
    <Card
      role="group"
      aria-label={heading}
      heading={heading}
      action={
        onRemove && (
          <IconButton
            icon="times"
            ink="muted"
            label={t('form.removeRecipient', { number })}
            onPress={onRemove}
            style={{ margin: -12 }}
          />
        )
      }
    >
      <FormText
        control={control}
        name={`${name}.email`}
        label={t('form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name={`${name}.phone`}
        label={t('form.phone')}
        hint={t('form.phoneHint')}
        inputMode="tel"
      />
      {typed.phone.trim() !== '' && (
        <Column>
          <SwitchRow
            label={t('form.viaEmail')}
            hint={hasEmail ? undefined : t('form.needsEmail')}
            value={viaEmail}
            disabled={!hasEmail}
            onChange={email.field.onChange}
          />
          <SwitchRow label={t('form.viaChat')} value={viaChat} onChange={chat.field.onChange} />
          <Notice tone="danger" message={email.fieldState.error?.message} />
        </Column>
      )}
    </Card>
  );
}
