import {buildRangeInput, buildTrimFilter} from 'services/ffmpeg/rangeArguments';

import type {CropRegion, FrameRequest} from './FrameReader';

function buildCropFilter({x, y, width, height}: CropRegion): string {
  const toPixels = (length: string, fraction: number) =>
    `round(${length}*${fraction.toFixed(8)})`;
  const bounds = [
    toPixels('iw', width),
    toPixels('ih', height),
    toPixels('iw', x),
    toPixels('ih', y),
  ];
  return `crop=${bounds.join(':')}:exact=1`;
}

export function getSheetPath(pathPrefix: string, index: number): string {
  return `${pathPrefix}-${index}.bmp`;
}

/**
 * Writes the requested frames as grey images of `framesPerSheet` frames each.
 * BMP needs no compression, and has no colour profile that a decoder would apply.
 */
export function buildSheetArguments(
  {video, range, size, crop, stride = 1}: FrameRequest,
  framesPerSheet: number,
  inputPath: string,
  outputPathPrefix: string,
): string[] {
  const filters = [
    buildTrimFilter(video, range),
    `select='not(mod(n,${stride}))'`,
    ...(crop ? [buildCropFilter(crop)] : []),
    `scale=${size.width}:${size.height}:flags=area:out_range=full`,
    'format=gray',
    `tile=1x${framesPerSheet}`,
    'format=bgr24',
  ];
  return [
    ...buildRangeInput(video, inputPath, range),
    ...['-map', '0:v:0', '-vf', filters.join(',')],
    ...['-fps_mode', 'passthrough', '-enc_time_base', '1/90000'],
    ...['-c:v', 'bmp', '-f', 'image2', '-start_number', '0'],
    `${outputPathPrefix.replace(/%/g, '%%')}-%d.bmp`,
  ];
}
