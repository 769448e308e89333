import {formatAngle} from 'features/drawing/geometry';
import type {Shape} from 'features/drawing/types';
import {t} from 'i18n';

const MAX_DESCRIBED_SHAPES = 10;

/** The picture's accessibility label. It names the newest shapes, with their angles. */
export function describeShapes(shapes: readonly Shape[]): string {
  const names = shapes.slice(-MAX_DESCRIBED_SHAPES).map(({type, angleDeg}) => {
    const name = t(`analyser.tools.${type}`);
    return angleDeg === undefined ? name : `${name} ${formatAngle(angleDeg)}`;
  });
  return t('analyser.picture', {
    count: shapes.length,
    shapes: names.join(', '),
  });
}
