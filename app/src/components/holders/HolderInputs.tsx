import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { HolderFormState } from '../../hooks/holder-form';
import { FormText } from '../Field';
import { Notice } from '../Notice';

interface Props {
  state: HolderFormState;
  /** The way to the vehicle that already has the plate. */
  toExisting(id: string): ReactNode;
}

export function HolderInputs({ state: { kind, form, submit, existingId }, toExisting }: Props) {
  const { t } = useTranslation('fleet');
  const { errors } = useFormState({ control: form.control });
  // These describe someone else, so the device must not offer its owner's details.
  const shared = {
    control: form.control,
    autoComplete: 'off',
    autoCorrect: false,
    onSubmitEditing: submit,
  } as const;
  return (
    <>
      {kind === 'vehicle' ? (
        <>
          <FormText {...shared} name="plate" label={t('field.plate')} required autoCapitalize="characters" />
          {existingId && toExisting(existingId)}
          <FormText {...shared} name="make" label={t('field.make')} autoCapitalize="words" />
          <FormText {...shared} name="model" label={t('field.model')} autoCapitalize="words" />
          <FormText {...shared} name="year" label={t('field.year')} inputMode="numeric" />
        </>
      ) : (
        <>
          <FormText {...shared} name="name" label={t('field.name')} required autoCapitalize="words" />
          <FormText
            {...shared}
            name="email"
            label={t('field.email')}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormText
            {...shared}
            name="phone"
            label={t('field.phone')}
            hint={t('field.phoneHint')}
            inputMode="tel"
          />
        </>
      )}
      <Notice tone="danger" message={errors.root?.message} />
    </>
  );
}
