import {skipToken} from '@reduxjs/toolkit/query';
import {getPageItems} from 'data/api/api';
import {useGetCoachPageInfiniteQuery} from 'data/api/coachesApi';
import {useListCoachLinksInfiniteQuery} from 'data/api/coachLinksApi';
import type {Schemas} from 'data/api/types';
import {useState} from 'react';

export type CoachOption = Schemas['UserSummary'];

/** Offers the linked coaches first, then the coach of `requestedCoachId` or of a search. */
export function useCoachChoice(requestedCoachId: string | undefined) {
  const linksQuery = useListCoachLinksInfiniteQuery({state: 'active'});
  const coachPageQuery = useGetCoachPageInfiniteQuery(
    requestedCoachId ?? skipToken,
  );
  const [pickedCoach, setPickedCoach] = useState<CoachOption>();

  const linkedCoaches = getPageItems(linksQuery.data).map(link => link.coach);
  const defaultCoach = requestedCoachId
    ? coachPageQuery.data?.pages[0].coach
    : linkedCoaches[0];
  const selectedCoach: CoachOption | undefined = pickedCoach ?? defaultCoach;
  const isLinked = (coach: CoachOption) =>
    linkedCoaches.some(({id}) => id === coach.id);

  return {
    coaches:
      selectedCoach && !isLinked(selectedCoach)
        ? [...linkedCoaches, selectedCoach]
        : linkedCoaches,
    selectedCoach,
    isLoading: linksQuery.isLoading || coachPageQuery.isLoading,
    isLinked,
    selectCoach: setPickedCoach,
  };
}

export type CoachChoice = ReturnType<typeof useCoachChoice>;
