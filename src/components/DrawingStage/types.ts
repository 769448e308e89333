import type {FrameDrawing} from 'features/drawing/types';
import type {Size} from 'features/geometry/types';
import type {Framing} from 'features/viewport/framing';
import type {DrawingEditor} from 'hooks/useDrawingEditor';
import type {ReactNode} from 'react';

export type OverlayLayout = {
  /** The picture's size in points, before zoom. */
  size: Size;
  zoomScale: number;
};

export type DrawingStageProps = {
  /** In pixels, after rotation. */
  pictureSize: Size;
  /** Fills the picture's rectangle. It must flip itself when `isMirrored` is set. */
  picture: ReactNode;
  /** A copy of the picture for the magnifier. Without it there is no magnifier. */
  magnifiedPicture?: ReactNode;
  editor: DrawingEditor;
  /** Selects the protractors and dials to show. Null shows none. */
  frameIndex: number | null;
  /** Read-only, under the editor's drawings. */
  backgroundDrawings?: readonly FrameDrawing[];
  /** Content that is zoomed and mirrored with the picture. */
  renderOverlay?: (layout: OverlayLayout) => ReactNode;
  isMirrored?: boolean;
  isZoomEnabled?: boolean;
  /** Lets the picture be moved off center and made smaller, to line it up with another one. */
  isFreelyMovable?: boolean;
  /** The zoom until the user changes it. Its identity must be stable. */
  defaultFraming?: Framing;
  /** True from the start of a pinch until the whole picture is shown again. */
  onZoomedChange?: (isZoomed: boolean) => void;
  onTouchStart?: () => void;
  /** Called when a drag starts to draw or change a shape. */
  onEditStart?: () => void;
};
