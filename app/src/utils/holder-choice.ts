import { MAX_EXTRA_HOLDERS } from '@fleet/core/contract/holders';
import type { Named } from '@fleet/core/contract/replies';
import differenceBy from 'lodash/differenceBy';
import unionBy from 'lodash/unionBy';

export type ChosenHolder = Named & { archived?: boolean };

/** Of one kind, on one document. */
export const MAX_CHOSEN = MAX_EXTRA_HOLDERS + 1;

/** Adds holders after those already chosen, so the main one stays first. `null` if they do not all fit. */
export function withChosen(chosen: ChosenHolder[], added: ChosenHolder[]): ChosenHolder[] | null {
  const all = unionBy(chosen, added, 'id');
  return all.length > MAX_CHOSEN ? null : all;
}

export const withoutChosen = (chosen: ChosenHolder[], removed: ChosenHolder[]): ChosenHolder[] =>
  differenceBy(chosen, removed, 'id');
