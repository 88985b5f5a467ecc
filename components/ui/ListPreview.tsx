import { useIsFocused } from "@react-navigation/native";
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
  const isFocused = useIsFocused();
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
      {/* A sheet covers every screen, including one that a row opens. */}
      <ListSheet isOpen={isOpen && isFocused} onClose={() => setIsOpen(false)} title={title}>
        <PagedList {...listProps} empty={{ icon: "inbox", title: states.noMatchTitle }} />
      </ListSheet>
    </>
  );
}
