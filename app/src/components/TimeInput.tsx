import { readTypedTime } from '@fleet/core/typed-date';
import { useTranslation } from 'react-i18next';
import { type Reading, type TypedFieldProps, TypedOrPicked } from './TypedOrPicked';

/** A time of day, `HH:mm`. */
export function TimeInput(props: TypedFieldProps) {
  const { t } = useTranslation('documents');
  function read(text: string): Reading {
    const time = readTypedTime(text);
    return time ? { value: time, shown: time } : { problem: t('typed.unreadableTime') };
  }
  return <TypedOrPicked {...props} mode="time" read={read} />;
}
