import type {PublicVideo} from 'components/PublicVideoActions';
import {getPageItems} from 'data/api/api';
import {getErrorCode} from 'data/api/apiError';
import {useGetCoachPageInfiniteQuery} from 'data/api/coachesApi';
import {useCreateCoachLinkMutation} from 'data/api/coachLinksApi';
import type {Schemas} from 'data/api/types';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import type {VideoReference} from 'features/video/videoReference';
import {useRequestFeedback} from 'hooks/useRequestFeedback';
import {useSheetTarget} from 'hooks/useSheetTarget';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';

type PageItem = Schemas['CoachPageItem'];

function getReference({kind, id}: PageItem): VideoReference {
  return kind === 'review'
    ? {kind, reviewId: id}
    : {kind: 'library', videoId: id};
}

export function useCoachPageViewModel() {
  const navigation = useStackNavigation();
  const {coachId} = useRouteParams<'CoachPage'>();
  const user = useAppSelector(selectUser);
  const query = useGetCoachPageInfiniteQuery(coachId);
  const [createLink] = useCreateCoachLinkMutation();
  const {isPending, trackRequest} = useRequestFeedback();
  const menu = useSheetTarget<PublicVideo>();
  const firstPage = query.currentData?.pages[0];

  return {
    query,
    menu,
    // A private coach's lessons are in the Library, so anyone can arrive here.
    isPrivate: getErrorCode(query.error) === 'not_found',
    goBack: () => navigation.goBack(),
    coach: firstPage?.coach,
    linkState: firstPage?.link?.state,
    items: getPageItems(query.currentData),
    isOwnPage: user?.id === coachId,
    canContact: user?.role !== 'coach',
    isRequesting: isPending,
    requestCoaching: () =>
      user
        ? trackRequest(createLink({coachId}).unwrap())
        : navigation.navigate('SignIn'),
    sendSwing: () => navigation.navigate('SubmitReview', {coachId}),
    editProfile: () => navigation.navigate('EditProfile'),
    openItem: (item: PageItem) =>
      item.kind === 'review'
        ? navigation.navigate('Review', {reviewId: item.id})
        : navigation.navigate('Analyser', {video: getReference(item)}),
    openItemMenu: (item: PageItem) =>
      menu.open({reference: getReference(item), title: item.title}),
  };
}

export type CoachPageViewModel = ReturnType<typeof useCoachPageViewModel>;
