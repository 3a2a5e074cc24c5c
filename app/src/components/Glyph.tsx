import solidFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';
import { usePalette } from '../theme';
import { type Ink, inkColour, type Tone } from '../theme/palette';

// The solid face alone: the ready-made set would bring three fonts.
const SolidIcon = createIconSet(glyphs, 'FontAwesome5Free-Solid', solidFont);

export type GlyphName = keyof typeof glyphs;

/** An icon. It is decoration: the text or control beside it carries the name. */
export function Glyph({ name, size = 16, ink = 'muted' }: { name: GlyphName; size?: number; ink?: Ink }) {
  return <SolidIcon name={name} size={size} color={inkColour(usePalette(), ink)} aria-hidden />;
}

/** An icon in a circle: washed with a tone, or page-coloured. */
export function GlyphCircle({ name, tone, size = 40 }: { name: GlyphName; tone?: Tone; size?: number }) {
  const palette = usePalette();
  const backgroundColor = tone ? palette[tone].wash : palette.page;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Glyph name={name} size={Math.round(size * 0.41)} ink={tone ?? 'primary'} />
    </View>
  );
}
