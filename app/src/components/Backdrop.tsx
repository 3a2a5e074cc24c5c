import { memo, useDeferredValue } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../theme';
import { Glyph, type GlyphName } from './Glyph';

const CELL = 96;
const MOTIFS: GlyphName[] = ['file-alt', 'truck', 'id-card', 'calendar-alt', 'file-contract'];
const TILTS = ['-14deg', '9deg', '-5deg'];

/** The faint grid of icons behind every page. */
export const Backdrop = memo(function Backdrop() {
  const { width, height } = useWindowDimensions();
  const opacity = usePalette().scheme === 'dark' ? 0.055 : 0.04;
  // A screen's content paints first.
  const columns = useDeferredValue(Math.ceil(width / CELL), 0);
  const cells = Array.from({ length: columns * Math.ceil(height / CELL) }, (_, index) => ({
    row: Math.floor(index / columns),
    column: index % columns,
  }));
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { opacity, overflow: 'hidden', pointerEvents: 'none' }]}
    >
      {cells.map(({ row, column }) => (
        <View
          key={`${row} ${column}`}
          style={{
            position: 'absolute',
            top: row * CELL + 24,
            left: column * CELL + (row % 2 ? 56 : 12),
            transform: [{ rotate: TILTS[(row + column) % TILTS.length] ?? '0deg' }],
          }}
        >
          <Glyph name={MOTIFS[(row * 2 + column) % MOTIFS.length] ?? 'truck'} size={28} ink="text" />
        </View>
      ))}
    </View>
  );
});
