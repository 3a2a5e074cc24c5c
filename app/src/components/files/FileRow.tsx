import { FILE_KINDS, type FileKind } from '@fleet/core/uploads';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { RADIUS } from '../../theme/sizes';
import { Glyph, type GlyphName } from '../Glyph';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const THUMBNAIL_SIDE = 56;
const ICONS = { pdf: 'file-pdf', word: 'file-word', excel: 'file-excel', picture: 'file-image' } as const;

export const iconOfKind = (kind: FileKind | undefined): GlyphName =>
  kind ? ICONS[FILE_KINDS[kind].family] : 'file';

interface Props {
  name: string;
  detail: string;
  icon: GlyphName;
  /** Shown in place of the icon, if it loads. */
  imageUri?: string | null;
  /** Why the file did not go in. */
  problem?: string;
  /** From 0 to 1. */
  progress?: number;
  open?: { label: string; onPress(): void };
  actions?: ReactNode;
  /** Beneath the row, inside its outline. */
  children?: ReactNode;
}

function Thumbnail({ icon, imageUri, problem }: Pick<Props, 'icon' | 'imageUri' | 'problem'>) {
  const styles = useStyles();
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <View style={styles.thumbnail}>
      {imageUri && imageUri !== brokenUri && !problem ? (
        <Image
          source={{ uri: imageUri }}
          // Kept off the disk, so that nothing is left for the next user of the phone.
          cachePolicy="memory"
          contentPosition="top"
          accessibilityLabel=""
          onError={() => setBrokenUri(imageUri)}
          style={styles.image}
        />
      ) : (
        <Glyph
          name={problem ? 'exclamation-triangle' : icon}
          size={22}
          ink={problem ? 'danger' : 'primary'}
        />
      )}
    </View>
  );
}

export function FileRow({ name, detail, progress, open, actions, children, ...picture }: Props) {
  const styles = useStyles();
  const { problem } = picture;
  const percent = Math.round((progress ?? 0) * 100);
  const summary = (
    <Row gap={12}>
      <Thumbnail {...picture} />
      <Column grow gap={3}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" ink="muted">
          {detail}
        </Text>
        {progress !== undefined && (
          <View
            role="progressbar"
            aria-label={name}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
        )}
      </Column>
    </Row>
  );
  return (
    <Column gap={8} style={[styles.frame, !!problem && styles.refused]}>
      <Row gap={0}>
        <Column grow>
          {open ? (
            <Touchable aria-label={open.label} onPress={open.onPress}>
              {summary}
            </Touchable>
          ) : (
            summary
          )}
        </Column>
        {actions}
      </Row>
      {!!problem && (
        <Text variant="small" ink="danger" role="alert">
          {problem}
        </Text>
      )}
      {children}
    </Column>
  );
}

const useStyles = themedStyles(({ inset, page, border, danger, primary }) => ({
  frame: {
    padding: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: inset,
  },
  refused: { borderColor: `${danger.fill}88` },
  thumbnail: {
    width: THUMBNAIL_SIDE,
    height: THUMBNAIL_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: page,
  },
  image: { width: '100%', height: '100%' },
  track: { height: 4, marginTop: 2, borderRadius: 2, overflow: 'hidden', backgroundColor: border },
  done: { height: 4, backgroundColor: primary.ink },
}));
