/** Like `flatMap`, but stops after the source that brings the result to `minCount` items. */
export function flatMapUntil<Source, Item>(
  sources: readonly Source[],
  minCount: number,
  listItems: (source: Source) => readonly Item[],
): Item[] {
  let items: Item[] = [];
  for (const source of sources) {
    if (items.length >= minCount) {
      break;
    }
    items = items.concat(listItems(source));
  }
  return items;
}
