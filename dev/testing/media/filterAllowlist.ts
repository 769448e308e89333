import type {FfmpegLibrary} from 'services/ffmpeg/Ffmpeg';

/** Filters that FFmpeg builds with no external library and no GPL option, as on the phone. */
const PHONE_FILTERS = [
  ...['asetpts', 'atrim', 'crop', 'format', 'hflip', 'overlay'],
  ...['scale', 'select', 'setpts', 'setsar', 'tile', 'trim'],
];
const GRAPH_OPTIONS = ['-vf', '-af', '-filter_complex'];

export function listFilterNames(args: readonly string[]): string[] {
  return args
    .filter((_, index) => GRAPH_OPTIONS.includes(args[index - 1]))
    .flatMap(graph => graph.replace(/'[^']*'|\[[^\]]*\]/g, '').split(/[,;]/))
    .map(filter => filter.split('=')[0]);
}

/** Rejects an argument list that the phone's minimal FFmpeg could not run. */
export function restrictToPhoneFilters(library: FfmpegLibrary): FfmpegLibrary {
  return {
    ...library,
    async executeFfmpeg(executionId, args) {
      const name = listFilterNames(args).find(
        filter => !PHONE_FILTERS.includes(filter),
      );
      if (name) {
        throw new Error(`filter ${name} is not in the phone's FFmpeg`);
      }
      await library.executeFfmpeg(executionId, args);
    },
  };
}
