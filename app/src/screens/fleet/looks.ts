import { HOLDER_KINDS, type HolderKind } from '@fleet/core/contract/holders';
import type { Verdict } from '@fleet/core/verdict';
import type { GlyphName } from '../../components/Glyph';
import type { Tone } from '../../theme/palette';
import { STATUS_LOOK } from '../../theme/status-look';

export const HOLDER_ICONS: Record<HolderKind, GlyphName> = { vehicle: 'truck', driver: 'id-card' };

export const VERDICT_LOOK: Record<Verdict, { tone: Tone; icon: GlyphName }> = {
  notInOrder: STATUS_LOOK.expired,
  renewSoon: STATUS_LOOK.expiringSoon,
  inOrder: STATUS_LOOK.active,
  noPapers: { tone: 'neutral', icon: 'folder-open' },
  archived: { tone: 'neutral', icon: 'archive' },
};

/** On the web a route's parameters come from the address bar, so they can be anything. */
export const kindIn = (param: string | undefined): HolderKind =>
  HOLDER_KINDS.find((kind) => kind === param) ?? 'vehicle';
