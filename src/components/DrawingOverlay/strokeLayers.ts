import type {ShapePaths} from 'features/drawing/shapePaths';
import type {PathProps} from 'react-native-svg';
import {colors} from 'theme';

export type StrokeLayer = {pathName: keyof ShapePaths; props: PathProps};

/** The paths of a shape from bottom to top. The dark edge keeps a stroke visible on sky and on turf. */
export function getStrokeLayers(color: string, width: number): StrokeLayer[] {
  const stroke = {
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const edge = {stroke: colors.background, strokeOpacity: 0.22};
  return [
    {
      pathName: 'outline',
      props: {...stroke, ...edge, strokeWidth: width * 1.6},
    },
    {pathName: 'detail', props: {...stroke, strokeWidth: width / 2}},
    {pathName: 'outline', props: stroke},
    {
      pathName: 'dots',
      props: {...stroke, fill: colors.text, strokeWidth: width / 2},
    },
  ];
}
