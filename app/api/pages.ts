import type { Page } from "@svr/domain/pages";
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { api } from "./client";
import type { CallOptions } from "./http";

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const itemsOf = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);

/** A list of the API, a page at a time. `data` holds the items so far. `filter` joins the key. */
export function usePages<Item>(
  key: QueryKey,
  path: string,
  filter: CallOptions["query"] = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: [...key, filter],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get<Page<Item>>(path, { query: { ...filter, cursor }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: itemsOf<Item>,
  });
}
