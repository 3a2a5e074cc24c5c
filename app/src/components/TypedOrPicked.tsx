import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { ClockPicker } from './ClockPicker';
import { type FieldProps, TextField } from './Field';

export interface TypedFieldProps extends FieldProps {
  ref?: Ref<TextInput>;
  /** In its standard form once it can be read; until then, as typed. */
  value: string;
  onChange(value: string): void;
  onBlur?(): void;
}

/** What a text means, or why it means nothing. */
export type Reading = { value: string; shown: string } | { problem: string };

interface Props extends TypedFieldProps {
  mode: 'date' | 'time';
  read(text: string): Reading;
}

/** A field that is typed into or filled from the platform's picker. It tidies the text once it is left. */
export function TypedOrPicked({ mode, read, value, onChange, onBlur, error, ...field }: Props) {
  const { t } = useTranslation('documents');
  const [typed, setTyped] = useState<{ text: string; value: string } | null>(null);
  // A value that was set from outside replaces what is being typed.
  const typing = typed?.value === value ? typed.text : undefined;
  const reading = read(value);
  const understood = 'value' in reading ? reading : undefined;
  const problem = 'problem' in reading && value !== '' ? reading.problem : undefined;

  function type(text: string) {
    const next = read(text);
    const meant = 'value' in next ? next.value : text.trim();
    setTyped({ text, value: meant });
    onChange(meant);
  }
  return (
    <TextField
      {...field}
      value={typing ?? understood?.shown ?? value}
      placeholder={t(`typed.${mode}Example`)}
      error={typing === undefined || error ? (problem ?? error) : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={40}
      onChangeText={type}
      onBlur={() => {
        setTyped(null);
        onBlur?.();
      }}
      trailing={
        <ClockPicker
          mode={mode}
          label={t('typed.pick', { label: field.label })}
          value={understood?.value ?? ''}
          onPick={onChange}
        />
      }
    />
  );
}
