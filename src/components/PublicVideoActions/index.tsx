import {ActionSheet, type SheetAction} from 'components/ActionSheet';
import {showToast} from 'components/Toast';
import type {Schemas} from 'data/api/types';
import {useReportVideoMutation} from 'data/api/videosApi';
import {useAppSelector} from 'data/hooks';
import {selectUserId} from 'data/session/sessionSelectors';
import type {VideoReference} from 'features/video/videoReference';
import {useRequestFeedback} from 'hooks/useRequestFeedback';
import {useShareVideo} from 'hooks/useShareVideo';
import {useSheetTarget, type SheetTarget} from 'hooks/useSheetTarget';
import {t} from 'i18n';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import {useStackNavigation} from 'navigation/hooks';

const reportReasons: Schemas['ReportReason'][] = [
  'inappropriate',
  'copyright',
  'privacy',
  'spam',
  'other',
];

export type PublicVideo = {reference: VideoReference; title: string};

/** The menu of a library video or a public review. */
export function PublicVideoActions({menu}: {menu: SheetTarget<PublicVideo>}) {
  const navigation = useStackNavigation();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const sharing = useShareVideo();
  const reportSheet = useSheetTarget<VideoReference>();
  const [reportVideo] = useReportVideoMutation();
  const {trackRequest} = useRequestFeedback();

  const startReport = (reference: VideoReference) => {
    if (isSignedIn) {
      reportSheet.open(reference);
    } else {
      showToast('info', t('library.report.signInFirst'));
      navigation.navigate('SignIn');
    }
  };

  const listActions = (video: PublicVideo): SheetAction[] => [
    {
      label: t('library.compare'),
      icon: Columns2,
      onPress: () => navigation.navigate('Compare', {first: video.reference}),
    },
    {
      label: t('common.share'),
      icon: Share,
      onPress: () => sharing.shareVideo(video),
    },
    {
      label: t('library.report.action'),
      icon: Flag,
      isDestructive: true,
      onPress: () => startReport(video.reference),
    },
  ];

  const listReasons = ({
    kind: _kind,
    ...subjectId
  }: VideoReference): SheetAction[] =>
    reportReasons.map(reason => ({
      label: t(`library.report.reasons.${reason}`),
      onPress: () =>
        trackRequest(
          reportVideo({...subjectId, reason}).unwrap(),
          t('library.report.sent'),
        ),
    }));

  return (
    <>
      <ActionSheet
        isVisible={menu.isVisible}
        title={menu.target?.title ?? ''}
        actions={menu.target ? listActions(menu.target) : []}
        onClose={menu.close}
      />
      <ActionSheet
        isVisible={reportSheet.isVisible}
        title={t('library.report.title')}
        actions={reportSheet.target ? listReasons(reportSheet.target) : []}
        onClose={reportSheet.close}
      />
      {sharing.element}
    </>
  );
}
