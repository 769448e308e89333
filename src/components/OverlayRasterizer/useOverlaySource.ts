import {useRef} from 'react';

import type {OverlaySource} from 'data/media/exportVideo';
import {MediaError} from 'features/media/mediaError';

import type {OverlayRasterizerHandle} from '.';
import type {FrameOverlay} from './frameOverlay';

/** Render `<OverlayRasterizer ref={rasterizerRef} />` beside the caller. */
export function useOverlaySource() {
  const rasterizerRef = useRef<OverlayRasterizerHandle>(null);

  const toOverlaySource = (overlay?: FrameOverlay): OverlaySource | undefined =>
    overlay && {
      getKey: overlay.getKey,
      async rasterize(frameIndex, size) {
        if (!rasterizerRef.current) {
          throw new MediaError('cancelled', 'OverlayRasterizer was unmounted');
        }
        return rasterizerRef.current.rasterize(
          overlay.render(frameIndex, size),
          size,
        );
      },
    };

  return {rasterizerRef, toOverlaySource};
}
