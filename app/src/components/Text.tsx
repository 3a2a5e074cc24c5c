import { Text as PlainText, type TextProps } from 'react-native';
import { usePalette } from '../theme';
import { type Ink, inkColour } from '../theme/palette';
import { TYPE_SCALE } from '../theme/sizes';

interface Props extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  ink?: Ink;
  bold?: boolean;
  centred?: boolean;
}

export function Text({ variant = 'body', ink = 'text', bold, centred, style, ...props }: Props) {
  const color = inkColour(usePalette(), ink);
  return (
    <PlainText
      {...props}
      style={[
        TYPE_SCALE[variant],
        { color, flexShrink: 1 },
        bold && { fontWeight: '700' },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
