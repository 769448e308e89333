import {api, PAGE_OPTIONS} from './api';
import {createRequest} from './createRequest';
import type {Schemas} from './types';

export type CoachLink = Schemas['CoachLink'];
export type CoachLinkState = Schemas['CoachLinkState'];

export const coachLinksApi = api.injectEndpoints({
  endpoints: build => ({
    listCoachLinks: build.infiniteQuery<
      Schemas['CoachLinkPage'],
      {state?: CoachLinkState},
      number
    >({
      infiniteQueryOptions: PAGE_OPTIONS,
      query: ({queryArg: {state}, pageParam}) => ({
        ...createRequest('get', '/coach-links', {
          query: {state, page: pageParam},
        }),
        isReadableOffline: true,
      }),
      providesTags: ['CoachLink'],
    }),
    createCoachLink: build.mutation<
      CoachLink,
      {coachId: string} | {learnerCode: string}
    >({
      query: body => createRequest('post', '/coach-links', {body}),
      invalidatesTags: ['CoachLink'],
    }),
    updateCoachLink: build.mutation<
      CoachLink,
      {id: string; state: 'active' | 'removed'}
    >({
      query: ({id, state}) =>
        createRequest('patch', '/coach-links/{id}', {id, body: {state}}),
      invalidatesTags: ['CoachLink'],
    }),
  }),
});

export const {
  useListCoachLinksInfiniteQuery,
  useCreateCoachLinkMutation,
  useUpdateCoachLinkMutation,
} = coachLinksApi;
