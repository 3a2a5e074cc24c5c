import { conflict } from '../../refusal';

/** Blocks the deletion of a category, type, vehicle or driver that documents are linked to. */
export function refuseIfLinked(noun: string, count: number): void {
  if (count === 0) return;
  const documents = count === 1 ? '1 document is' : `${count.toLocaleString('en')} documents are`;
  throw conflict('linked_documents', `This ${noun} cannot be deleted: ${documents} linked to it`, { count });
}
