import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';

import {AnalysisGraphics} from 'components/AnalysisGraphics';
import {createAnalysisScene} from 'features/analysis/analysisScene';
import type {VideoAnalysis} from 'features/analysis/videoAnalysis';
import type {Size} from 'features/geometry/types';
import type {SwingAnalysis} from 'hooks/swing-analysis/useSwingAnalysis';
import {usePlayerState} from 'hooks/usePlayerState';

import {styles} from './styles';

export type OverlayProps = {
  analysis: SwingAnalysis;
  size: Size;
  zoomScale: number;
};

type Props = OverlayProps & {
  /** Shown instead of the stored document during a drag. */
  draft?: VideoAnalysis | null;
  /** Further SVG elements. */
  children?: ReactNode;
};

export function SceneView({analysis, size, zoomScale, draft, children}: Props) {
  const {width, height} = size;
  const {player, layers, mode} = analysis;
  const document = draft ?? analysis.document;
  const scene = useMemo(
    () => createAnalysisScene(document, layers, {width, height}),
    [document, layers, width, height],
  );
  // An empty scene does not follow the player either, which saves a render per frame.
  const isStatic =
    mode === 'editingTrace' || !Object.values(layers).includes(true);
  const frameIndex = usePlayerState(player, state =>
    isStatic ? Infinity : state.frameIndex,
  );
  return (
    <View aria-hidden style={styles.graphics}>
      <Svg width={width} height={height}>
        <AnalysisGraphics
          scene={scene}
          frameIndex={frameIndex}
          zoomScale={zoomScale}
        />
        {children}
      </Svg>
    </View>
  );
}
