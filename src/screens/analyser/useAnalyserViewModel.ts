import {withAnalysisGraphics} from 'components/AnalysisGraphics/withAnalysisGraphics';
import {createDrawingFrameOverlay} from 'components/DrawingOverlay/createDrawingFrameOverlay';
import {useAppSelector} from 'data/hooks';
import {selectVideo} from 'data/videos/videoSelectors';
import type {VideoFile} from 'features/media/videoFile';
import {getReferenceId} from 'features/media/mediaCache';
import type {VideoReference} from 'features/video/videoReference';
import {useSwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {useResumablePlayer} from 'hooks/useResumablePlayer';
import {useStoredDrawingEditor} from 'hooks/useStoredDrawingEditor';
import {useVideoExport} from 'hooks/useVideoExport';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';

export type AnalyserSource = {
  reference: VideoReference;
  video: VideoFile;
  title: string;
  frameIndex?: number;
};

export type AnalyserViewModel = ReturnType<typeof useAnalyserViewModel>;

export function useAnalyserViewModel({
  reference,
  video,
  title,
  frameIndex,
}: AnalyserSource) {
  const navigation = useStackNavigation();
  const videoId = getReferenceId(reference);
  const player = useResumablePlayer(videoId, video.frameTable, frameIndex);
  const editor = useStoredDrawingEditor(videoId, player);
  const shot = useAppSelector(state => selectVideo(state, videoId)?.shot);
  const analysis = useSwingAnalysis({reference, video, player});
  const videoExport = useVideoExport({reference, video, title});
  const [isMirrored, setIsMirrored] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const createOverlay = () =>
    withAnalysisGraphics(createDrawingFrameOverlay(editor.drawings), analysis);

  return {
    title,
    videoId,
    isOwnVideo: reference.kind === 'own',
    frameRate: video.frameRate,
    shot,
    player,
    editor,
    analysis,
    exportElement: videoExport.element,
    isMirrored,
    isMenuOpen,
    openMenu() {
      player.pause();
      setIsMenuOpen(true);
    },
    closeMenu: () => setIsMenuOpen(false),
    toggleMirror: () => setIsMirrored(!isMirrored),
    takeScreenshot() {
      player.pause();
      videoExport.takeScreenshot(player.getState().frameIndex, createOverlay());
    },
    shareVideo: () => videoExport.shareVideo(createOverlay()),
    openClip: () => navigation.navigate('Clip', {videoId}),
    openCompare: () => navigation.push('Compare', {first: reference}),
    closeScreen: () => navigation.goBack(),
  };
}
