import {api, PAGE_OPTIONS} from './api';
import {createRequest} from './createRequest';
import type {Schemas} from './types';

export type Coach = Schemas['Coach'];

export const coachesApi = api.injectEndpoints({
  endpoints: build => ({
    searchCoaches: build.infiniteQuery<
      Schemas['CoachSearchPage'],
      string,
      number
    >({
      infiniteQueryOptions: PAGE_OPTIONS,
      query: ({queryArg, pageParam}) =>
        createRequest('get', '/coaches', {
          query: {query: queryArg || undefined, page: pageParam},
        }),
      providesTags: ['Coach'],
    }),
    getCoachPage: build.infiniteQuery<Schemas['CoachPage'], string, number>({
      infiniteQueryOptions: PAGE_OPTIONS,
      query: ({queryArg, pageParam}) => ({
        ...createRequest('get', '/coaches/{id}', {
          id: queryArg,
          query: {page: pageParam},
        }),
        isReadableOffline: true,
      }),
      providesTags: ['Coach', 'CoachLink'],
    }),
  }),
});

export const {useSearchCoachesInfiniteQuery, useGetCoachPageInfiniteQuery} =
  coachesApi;
