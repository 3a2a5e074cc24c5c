import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { usePalette } from '../theme';
import { Button, IconButton } from './Button';
import { Sheet } from './Sheet';

export interface ClockPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD`, `HH:mm`, or blank to open on the present. */
  value: string;
  onPick(value: string): void;
}

// The platform's pickers speak in the phone's zone. No clock changes at noon, or on this day.
const MODES = {
  date: { icon: 'calendar-alt', format: 'YYYY-MM-DD', local: (date: string) => `${date}T12:00` },
  time: { icon: 'clock', format: 'HH:mm', local: (time: string) => `2001-01-17T${time}` },
} as const;

/** A button that opens the platform's own date or time picker. */
export function ClockPicker({ mode, label, value, onPick }: ClockPickerProps) {
  const { t } = useTranslation();
  const { scheme, primary } = usePalette();
  const [shown, setShown] = useState<Date | null>(null);
  const { icon, format, local } = MODES[mode];

  function pick(picked: Date) {
    setShown(null);
    onPick(dayjs(picked).format(format));
  }
  function open() {
    Keyboard.dismiss();
    const start = value ? dayjs(local(value)).toDate() : new Date();
    if (Platform.OS === 'ios') setShown(start);
    else DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_event, picked) => pick(picked) });
  }
  return (
    <>
      <IconButton icon={icon} ink="primary" label={label} onPress={open} />
      {shown && (
        <Sheet title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            mode={mode}
            value={shown}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={primary.ink}
            onValueChange={(_event, picked) => setShown(picked)}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('done')} onPress={() => pick(shown)} />
        </Sheet>
      )}
    </>
  );
}
