import {getPageItems} from 'data/api/api';
import {useListCoachLinksInfiniteQuery} from 'data/api/coachLinksApi';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';

/** The number of learners who wait for the signed-in coach's answer, up to one page. */
export function useCoachingRequestCount(): number {
  const isCoach = useAppSelector(selectUser)?.role === 'coach';
  const {currentData} = useListCoachLinksInfiniteQuery(
    {state: 'requested'},
    {skip: !isCoach},
  );
  return getPageItems(currentData).length;
}
