import {getPageItems} from 'data/api/api';
import {
  useListCoachLinksInfiniteQuery,
  useUpdateCoachLinkMutation,
  type CoachLink,
} from 'data/api/coachLinksApi';
import {useRequestFeedback} from './useRequestFeedback';
import {useSheetTarget} from './useSheetTarget';

/** The user's requested and active links, requests first, with the actions on them. */
export function useCoachLinks() {
  const requestedQuery = useListCoachLinksInfiniteQuery({state: 'requested'});
  const query = useListCoachLinksInfiniteQuery({state: 'active'});
  const [updateLink] = useUpdateCoachLinkMutation();
  const {trackRequest} = useRequestFeedback();
  const removal = useSheetTarget<CoachLink>();
  const activeLinks = getPageItems(query.currentData);
  // The two lists refresh separately, so an accepted link can be in both for a moment.
  const requestedLinks = getPageItems(requestedQuery.currentData).filter(
    link => !activeLinks.some(({id}) => id === link.id),
  );

  // Active links wait for the last page of requests, so that pages only extend the list's end.
  const unfinishedQuery = requestedQuery.hasNextPage ? requestedQuery : query;

  const changeState = ({id}: CoachLink, state: 'active' | 'removed') =>
    trackRequest(updateLink({id, state}).unwrap());

  return {
    query: {
      ...query,
      hasNextPage: unfinishedQuery.hasNextPage,
      fetchNextPage: unfinishedQuery.fetchNextPage,
      isFetching: query.isFetching || requestedQuery.isFetching,
      isFetchingNextPage: unfinishedQuery.isFetchingNextPage,
      error: query.error ?? requestedQuery.error,
      refetch: () => Promise.all([query.refetch(), requestedQuery.refetch()]),
    },
    links: requestedQuery.hasNextPage
      ? requestedLinks
      : [...requestedLinks, ...activeLinks],
    removal,
    acceptLink: (link: CoachLink) => changeState(link, 'active'),
    confirmRemoval: () =>
      removal.target && changeState(removal.target, 'removed'),
  };
}
