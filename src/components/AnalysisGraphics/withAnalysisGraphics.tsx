import type {FrameOverlay} from 'components/OverlayRasterizer/frameOverlay';
import {
  createAnalysisScene,
  getSceneKey,
} from 'features/analysis/analysisScene';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';

import {AnalysisGraphics} from '.';

/** Adds the visible analysis layers under an overlay for screenshots and exports. */
export function withAnalysisGraphics(
  overlay: FrameOverlay,
  {
    document,
    layers,
    video,
  }: Pick<SwingAnalysis, 'document' | 'layers' | 'video'>,
): FrameOverlay {
  const fullSizeScene = createAnalysisScene(document, layers, video.size);
  return {
    getKey(frameIndex) {
      const keys = [
        getSceneKey(fullSizeScene, frameIndex),
        overlay.getKey(frameIndex),
      ];
      return keys.some(Boolean) ? keys.join('|') : undefined;
    },
    render: (frameIndex, size) => (
      <>
        <AnalysisGraphics
          scene={createAnalysisScene(document, layers, size)}
          frameIndex={frameIndex}
        />
        {overlay.render(frameIndex, size)}
      </>
    ),
  };
}
