import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themedStyles, usePalette } from '../theme';
import type { Tone } from '../theme/palette';
import { PAGE_PADDING, RADIUS } from '../theme/sizes';
import { Glyph, type GlyphName } from './Glyph';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  count?: number;
  selected?: boolean;
  icon?: GlyphName;
  /** Shows a cross: a tap takes the chip away. */
  removable?: boolean;
  /** The lighter look of a second row. */
  minor?: boolean;
}

export function Chip({ label, count, selected, icon, removable, minor, ...props }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onFill' : 'muted';
  const toggle =
    selected === undefined || removable ? {} : ({ role: 'checkbox', 'aria-checked': selected } as const);
  return (
    <Touchable {...toggle} {...props} style={styles.target}>
      <View style={[styles.chip, minor && styles.minor, selected && styles.selected]}>
        {icon && <Glyph name={icon} size={11} ink={ink} />}
        <Text variant={minor ? 'caption' : 'small'} ink={ink} bold={selected} numberOfLines={1}>
          {count === undefined ? label : `${label} ${count.toLocaleString('en')}`}
        </Text>
        {removable && <Glyph name="times" size={11} ink={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, out to the page's edges. */
export function ChipStrip({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** A small label on its wash, or outlined if it has no tone. */
export function Tag({ label, tone, icon }: { label: string; tone?: Tone; icon?: GlyphName }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.tag, tone ? { backgroundColor: palette[tone].wash } : styles.outlined]}>
      {icon && <Glyph name={icon} size={10} ink={tone} />}
      <Text variant="badge" ink={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.chosenSegment]}
          >
            <Text ink={selected ? 'primary' : 'muted'} bold={selected} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ surface, border, page, primary }) => ({
  target: { maxWidth: 280 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 20,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
  minor: { borderRadius: 16, paddingHorizontal: 12, paddingVertical: 6, backgroundColor: 'transparent' },
  selected: { backgroundColor: primary.fill, borderColor: primary.ink },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_PADDING },
  stripContent: { gap: 8, paddingHorizontal: PAGE_PADDING },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    borderRadius: RADIUS.badge,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  outlined: { borderWidth: 1, borderColor: border, paddingVertical: 2 },
  segments: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
  segment: { flex: 1, borderRadius: 9, paddingHorizontal: 8 },
  chosenSegment: { backgroundColor: page },
}));
