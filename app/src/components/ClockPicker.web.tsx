import { useRef } from 'react';
import { View } from 'react-native';
import { usePalette } from '../theme';
import { IconButton } from './Button';
import type { ClockPickerProps } from './ClockPicker';

/** The browser's own picker, which hangs from an input that is never seen. */
export function ClockPicker({ mode, label, value, onPick }: ClockPickerProps) {
  const input = useRef<HTMLInputElement>(null);
  const { scheme } = usePalette();
  function open() {
    if (!input.current) return;
    input.current.value = value;
    input.current.showPicker();
  }
  return (
    <View>
      <input
        ref={input}
        type={mode}
        aria-hidden
        tabIndex={-1}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          padding: 0,
          border: 0,
          opacity: 0,
          colorScheme: scheme,
        }}
      />
      <IconButton
        icon={mode === 'date' ? 'calendar-alt' : 'clock'}
        ink="primary"
        label={label}
        onPress={open}
      />
    </View>
  );
}
