import type { InfiniteData } from "@tanstack/react-query";

/** The pages of a list that are stored on the phone, and that are refetched automatically. */
const KEPT_PAGE_COUNT = 2;

/** True for the data of a paged query that has loaded more pages than are kept. */
export function hasExtraPages(data: unknown): data is InfiniteData<unknown> {
  const isPaged = typeof data === "object" && data !== null && "pages" in data;
  return isPaged && Array.isArray(data.pages) && data.pages.length > KEPT_PAGE_COUNT;
}

export function removeExtraPages({ pages, pageParams }: InfiniteData<unknown>) {
  return {
    pages: pages.slice(0, KEPT_PAGE_COUNT),
    pageParams: pageParams.slice(0, KEPT_PAGE_COUNT),
  };
}
