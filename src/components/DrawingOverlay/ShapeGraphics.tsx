import {buildStrokeGroups} from 'features/drawing/strokeGroups';
import type {Shape} from 'features/drawing/types';
import {isPoseShape} from 'features/drawing/visibility';
import type {Size} from 'features/geometry/types';
import type {Projection} from 'features/viewport/projection';
import {memo} from 'react';
import {G, Path} from 'react-native-svg';
import {ShapeLabels} from './ShapeLabels';
import {getStrokeLayers} from './strokeLayers';

type Props = {
  shapes: readonly Shape[];
  projection: Projection;
  /** The size of the enclosing `Svg`. Labels stay inside it. */
  bounds: Size;
  unitScale: number;
};

export const ShapeGraphics = memo(function ShapeGraphics({
  shapes,
  ...layout
}: Props) {
  const {projection, unitScale} = layout;
  return (
    <G>
      {buildStrokeGroups(shapes, projection, unitScale).flatMap(group =>
        getStrokeLayers(group.color, group.strokeWidth * unitScale).map(
          ({pathName, props}, index) =>
            group[pathName] ? (
              <Path
                key={`${group.key}/${index}`}
                d={group[pathName]}
                {...props}
              />
            ) : null,
        ),
      )}
      {shapes.filter(isPoseShape).map(shape => (
        <ShapeLabels key={shape.id} shape={shape} {...layout} />
      ))}
    </G>
  );
});
