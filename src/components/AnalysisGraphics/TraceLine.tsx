import {G, Path} from 'react-native-svg';

import type {AnalysisScene} from 'features/analysis/analysisScene';
import {formatCurve} from 'features/analysis/traceCurve';
import {colors} from 'theme';

const STROKE_WIDTHS = {clubHead: 4, hands: 2.5};
const PHASE_COLORS = {
  // A dark edge keeps the white line visible against the sky.
  backswing: {line: colors.text, halo: colors.background},
  downswing: {line: colors.trace, halo: colors.trace},
};
const HALOS = [
  {widthRatio: 3.2, opacity: 0.1},
  {widthRatio: 1.9, opacity: 0.2},
];

type Props = {
  line: AnalysisScene['lines'][number];
  frameIndex: number;
  unitScale: number;
};

export function TraceLine({line, frameIndex, unitScale}: Props) {
  const path = formatCurve(line.curve, frameIndex);
  if (!path) {
    return null;
  }
  const width = STROKE_WIDTHS[line.target] * unitScale;
  const phaseColors = PHASE_COLORS[line.phase];
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {HALOS.map(({widthRatio, opacity}) => (
        <Path
          key={widthRatio}
          d={path}
          stroke={phaseColors.halo}
          strokeOpacity={opacity}
          strokeWidth={width * widthRatio}
        />
      ))}
      <Path
        testID={`trace-${line.target}-${line.phase}`}
        d={path}
        stroke={phaseColors.line}
        strokeWidth={width}
      />
    </G>
  );
}
