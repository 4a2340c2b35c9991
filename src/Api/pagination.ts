import type { InfiniteData } from "@tanstack/react-query";
import { queryConstraints } from "./constraints.ts";

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Every list accepts the device list's largest `limit`. */
const MAX_PAGE_SIZE = queryConstraints.listDevices.limit.maximum;

/** Spread into the options of `useInfiniteQuery`, whose `queryFn` then passes `pageParam` as the cursor. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined => page.nextCursor ?? undefined,
};

/** The `select` of an infinite query whose items have no `id`. */
export function concatenatePages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** The `select` of an infinite query. An item that moved to a later page between two requests appears once. */
export function flattenPages<Item extends { id: string | number }>(data: InfiniteData<Page<Item>>): Item[] {
  return [...new Map(concatenatePages(data).map((item) => [item.id, item])).values()];
}

/** For a list that is short and needed whole, such as the options of a picker. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
