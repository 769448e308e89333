import {
  createArrayGuard,
  createEnumGuard,
  createFieldGuard,
  isNumber,
  isString,
  type Guard,
} from 'features/validation/guards';
import {SHAPE_TYPES, type Shape} from './types';

export const isPoint = createFieldGuard({x: isNumber, y: isNumber});

const hasShapeFields = createFieldGuard({
  id: isString,
  type: createEnumGuard(SHAPE_TYPES),
  points: createArrayGuard(isPoint),
  color: isString,
  strokeWidth: isNumber,
  angleDeg: value => value === undefined || isNumber(value),
});

function hasExpectedPointCount({type, points}: Shape): boolean {
  return points.length === (type === 'protractor' ? 3 : 2);
}

const isShape: Guard = value =>
  hasShapeFields(value) && hasExpectedPointCount(value as Shape);

export const isFrameDrawing = createFieldGuard({
  frameIndex: value => Number.isInteger(value) && (value as number) >= 0,
  timestampMs: isNumber,
  shapes: createArrayGuard(isShape),
});
