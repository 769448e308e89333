import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery} from './baseQuery';

export const TAG_TYPES = ['Library', 'Coach', 'CoachLink', 'Review'] as const;

/** Each resource's module injects its own endpoints. */
export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // Responses hold signed URLs, which expire.
  refetchOnMountOrArgChange: 60,
  endpoints: () => ({}),
});

/** For an infinite query over a `{items, nextPage}` response. */
export const PAGE_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (lastPage: {nextPage: number | null}) => lastPage.nextPage,
};

/** Joins the pages of an infinite query. An item that moved between pages appears once. */
export function getPageItems<Item extends {id: string}>(
  data: {pages: {items: Item[]}[]} | undefined,
): Item[] {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id, item])).values()];
}
