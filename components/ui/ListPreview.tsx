import { Fragment, useState } from "react";

import { Button } from "@/components/ui/Button";
import { PagedList, type PagedListProps } from "@/components/ui/PagedList";
import { RowGroup } from "@/components/ui/RowGroup";
import { ListSheet } from "@/components/ui/Sheet";
import { useStrings } from "@/hooks/use-strings";

const PREVIEW_ROW_COUNT = 4;

interface ListPreviewProps<Item> extends Pick<
  PagedListProps<Item>,
  "query" | "getKey" | "renderItem"
> {
  /** The title of the sheet. */
  title: string;
  /** Not empty: the parent renders the loading, error and empty states. */
  items: readonly Item[];
  /** Keeps an item in the preview whatever its index. */
  isPinned?: (item: Item) => boolean;
}

/** The first rows of a list inside a scrolling screen. "See all" opens the virtualised list. */
export function ListPreview<Item>({ title, isPinned, ...listProps }: ListPreviewProps<Item>) {
  const { items, query, getKey, renderItem } = listProps;
  const { common, states } = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  const previewItems = items.filter((item, index) => index < PREVIEW_ROW_COUNT || isPinned?.(item));
  return (
    <>
      <RowGroup>
        {previewItems.map((item) => (
          <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
        ))}
      </RowGroup>
      {(query?.hasNextPage || previewItems.length < items.length) && (
        <Button variant="text" label={common.seeAll} onPress={() => setIsOpen(true)} />
      )}
      <ListSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <PagedList {...listProps} empty={{ icon: "inbox", title: states.noMatchTitle }} />
      </ListSheet>
    </>
  );
}
