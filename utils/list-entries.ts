export interface ListSection {
  title: string;
  detail?: string | number;
}

export type ListEntry<Item> =
  | { type: "section"; key: string; section: ListSection }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Puts a header before each run of items with the same section title, and marks each run's ends. */
export function buildListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getSection?: (item: Item) => ListSection,
): ListEntry<Item>[] {
  const sections = items.map((item) => getSection?.(item));
  return items.flatMap((item, index): ListEntry<Item>[] => {
    const key = getKey(item);
    const section = sections[index];
    const isFirst = index === 0 || sections[index - 1]?.title !== section?.title;
    const isLast = index === items.length - 1 || sections[index + 1]?.title !== section?.title;
    const entry = { type: "item", key, item, isFirst, isLast } as const;
    return section && isFirst
      ? [{ type: "section", key: `section:${key}`, section }, entry]
      : [entry];
  });
}
