import type {SheetAction} from 'components/ActionSheet';
import {createAnalysisSlots} from 'components/AnalysisControls';
import {withAnalysisGraphics} from 'components/AnalysisGraphics/withAnalysisGraphics';
import {createDrawingFrameOverlay} from 'components/DrawingOverlay/createDrawingFrameOverlay';
import {ShotSummary} from 'components/ShotSummary';
import {VideoWorkspace} from 'components/VideoWorkspace';
import type {Review} from 'data/api/reviewsApi';
import {alignDrawings} from 'features/drawing/frameDrawings';
import type {VideoFile} from 'features/media/videoFile';
import type {Player} from 'features/playback/types';
import {useSwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import type {DrawingEditor} from 'hooks/useDrawingEditor';
import {useVideoExport} from 'hooks/useVideoExport';
import {t} from 'i18n';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import {useStackNavigation} from 'navigation/hooks';
import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {ReviewHeader} from './ReviewHeader';
import {styles} from './styles';
import type {ReviewRole} from './useReviewViewModel';

type Props = {
  review: Review;
  role: ReviewRole;
  video: VideoFile;
  player: Player;
  editor: DrawingEditor;
  /** `replaying` also hides the playback controls. Both mute the video. */
  voiceActivity: 'none' | 'recording' | 'replaying';
  menuActions: SheetAction[];
  children: ReactNode;
};

/** The Analyser's workspace over a review's video, with `children` in its panel. */
export function ReviewWorkspace({
  review,
  role,
  video,
  player,
  editor,
  voiceActivity,
  menuActions,
  children,
}: Props) {
  const navigation = useStackNavigation();
  const reference = useMemo(
    () => ({kind: 'review', reviewId: review.id}) as const,
    [review.id],
  );
  const analysis = useSwingAnalysis({reference, video, player});
  const videoExport = useVideoExport({reference, video, title: review.title});

  const createOverlay = () =>
    withAnalysisGraphics(
      createDrawingFrameOverlay([
        ...alignDrawings(review.learnerAnnotations, video.frameTable),
        ...editor.drawings,
      ]),
      analysis,
    );

  const commonActions: SheetAction[] = [
    {
      label: t('analyser.screenshot'),
      icon: Camera,
      onPress: () =>
        videoExport.takeScreenshot(
          player.getState().frameIndex,
          createOverlay(),
        ),
    },
    {
      label: t('reviews.compare'),
      icon: Columns2,
      onPress: () => navigation.push('Compare', {first: reference}),
    },
  ];

  return (
    <>
      <VideoWorkspace
        {...createAnalysisSlots(analysis)}
        video={video}
        player={player}
        editor={editor}
        backgroundDrawings={review.learnerAnnotations}
        isMuted={voiceActivity !== 'none'}
        areControlsHidden={voiceActivity === 'replaying'}
        header={
          <ReviewHeader
            review={review}
            role={role}
            menuActions={[...commonActions, ...menuActions]}
            onShare={() => videoExport.shareVideo(createOverlay())}
          />
        }
        panel={
          <View style={styles.panel}>
            {children}
            {review.shot && <ShotSummary shot={review.shot} />}
          </View>
        }
      />
      {videoExport.element}
    </>
  );
}
