import {createDrawingFrameOverlay} from 'components/DrawingOverlay/createDrawingFrameOverlay';
import type {VideoFile} from 'features/media/videoFile';
import {getReferenceId} from 'features/media/mediaCache';
import type {VideoReference} from 'features/video/videoReference';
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
  const videoExport = useVideoExport({reference, video, title});
  const [isMirrored, setIsMirrored] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const overlay = createDrawingFrameOverlay(editor.drawings);

  return {
    title,
    videoId,
    isOwnVideo: reference.kind === 'own',
    frameRate: video.frameRate,
    player,
    editor,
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
      videoExport.takeScreenshot(player.getState().frameIndex, overlay);
    },
    shareVideo: () => videoExport.shareVideo(overlay),
    openClip: () => navigation.navigate('Clip', {videoId}),
    openCompare: () => navigation.push('Compare', {first: reference}),
    closeScreen: () => navigation.goBack(),
  };
}
