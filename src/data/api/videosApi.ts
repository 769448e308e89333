import {api, PAGE_OPTIONS} from './api';
import {createRequest} from './createRequest';
import type {Schemas} from './types';

export type LibraryVideo = Schemas['LibraryVideo'];

export type LibraryFilter = {category?: Schemas['Category']; query?: string};

export const videosApi = api.injectEndpoints({
  endpoints: build => ({
    listLibraryVideos: build.infiniteQuery<
      Schemas['LibraryVideoPage'],
      LibraryFilter,
      number
    >({
      infiniteQueryOptions: PAGE_OPTIONS,
      query: ({queryArg: {category, query}, pageParam}) => ({
        ...createRequest('get', '/videos', {
          query: {category, query: query || undefined, page: pageParam},
        }),
        isReadableOffline: !query,
      }),
      providesTags: ['Library'],
    }),
    getLibraryVideo: build.query<LibraryVideo, string>({
      query: id => ({
        ...createRequest('get', '/videos/{id}', {id}),
        isReadableOffline: true,
      }),
      providesTags: ['Library'],
    }),
    getOwnVideo: build.query<Schemas['Video'], string>({
      query: id => createRequest('get', '/me/videos/{id}', {id}),
    }),
    reportVideo: build.mutation<void, Schemas['ReportCreation']>({
      query: body => createRequest('post', '/reports', {body}),
    }),
  }),
});

export const {
  useListLibraryVideosInfiniteQuery,
  useGetLibraryVideoQuery,
  useReportVideoMutation,
} = videosApi;
