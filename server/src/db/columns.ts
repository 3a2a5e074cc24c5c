export { v7 as newId } from 'uuid';

// Both databases store the same plain values: flags as 0 or 1, dates and instants as ISO text, lists as JSON.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

export type Json<Value> = string & { readonly holds: Value };
export const toJson = <Value>(value: Value) => JSON.stringify(value) as Json<Value>;
export const fromJson = <Value>(text: Json<Value>) => JSON.parse(text) as Value;

/** Splits rows or ids so that one statement stays under both databases' limits on parameters. */
export function* inBatches<Item>(items: readonly Item[], size = 500): Iterable<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
