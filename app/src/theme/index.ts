import { DEFAULT_BRAND } from '@fleet/core/contrast';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useAppearance } from '../store/appearance';
import { heldSession, useSessionStore } from '../store/session';
import { makePalette, type Palette } from './palette';

const currentPalette = () =>
  makePalette(useAppearance.getState().scheme, heldSession()?.organisation ?? DEFAULT_BRAND);

/** The colours of the chosen scheme and the organisation's brand. */
export const usePalette = create<Palette>(currentPalette);

const identify = ({ scheme, primary, accent }: Palette) => scheme + primary.fill + accent.fill;

function followSettings(): void {
  const palette = currentPalette();
  if (identify(palette) !== identify(usePalette.getState())) usePalette.setState(palette, true);
}
useAppearance.subscribe(followSettings);
useSessionStore.subscribe(followSettings);

/** Makes a hook for styles that depend on the palette. They are built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const built = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}
