import { DEFAULT_BRAND, HEX_COLOUR, isReadableOn, readableShade, WHITE } from '@fleet/core/contrast';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/Field';
import { Glyph } from '../../components/Glyph';
import { Card, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../theme';
import type { Brand } from '../../theme/palette';
import { TOUCH } from '../../theme/sizes';

const SWATCHES = [
  ...Object.values(DEFAULT_BRAND),
  ...['#1E5AA8', '#0E7490', '#0F766E', '#15803D', '#B91C1C', '#BE185D', '#7E22CE', '#334155'],
];

/** A colour as people paste it: in any case, with or without its "#". */
const tidied = (typed: string) =>
  typed
    .trim()
    .toUpperCase()
    .replace(/^(?=[\dA-F]{6}$)/, '#');

export function ColourPicker({
  control,
  name,
}: {
  control: Control<Brand, unknown, Brand>;
  name: keyof Brand;
}) {
  const { t } = useTranslation('accounts');
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const label = t(`brand.${name}`);
  const shade =
    HEX_COLOUR.test(field.value) && !isReadableOn(field.value, WHITE) && readableShade(field.value, WHITE);
  return (
    <Card>
      <TextField
        ref={field.ref}
        label={label}
        value={field.value}
        error={fieldState.error?.message ?? (shade ? t('brand.tooLight') : undefined)}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(typed) => field.onChange(tidied(typed))}
      />
      {shade && (
        <Button
          variant="outline"
          label={t('brand.useShade', { colour: shade })}
          onPress={() => field.onChange(shade)}
        />
      )}
      <Row wrap gap={12} role="radiogroup">
        {SWATCHES.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={colour === field.value}
            aria-label={t('brand.swatch', { field: label, colour })}
            onPress={() => field.onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === field.value && <Glyph name="check" ink="onFill" />}
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ border }) => ({
  swatch: { alignItems: 'center', borderRadius: TOUCH / 2, borderWidth: 1, borderColor: border },
}));
