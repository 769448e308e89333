import {parseArgs} from 'node:util';

import {z} from 'zod';

import {TRACE_TARGETS} from 'features/analysis/videoAnalysis';

const USAGE =
  'Usage: npm run --silent analyze -- [--marker clubHead|hands,FRAME_INDEX,X,Y] [--ball-region X,Y] VIDEO...';

const numberSchema = z
  .string()
  .trim()
  .min(1)
  .transform(Number)
  .pipe(z.number());
const coordinateSchema = numberSchema.pipe(z.number().min(0).max(1));

const markerSchema = z
  .tuple([
    z.enum(TRACE_TARGETS),
    numberSchema.pipe(z.int().nonnegative()),
    coordinateSchema,
    coordinateSchema,
  ])
  .transform(([target, frameIndex, x, y]) => ({target, frameIndex, x, y}));

const pointSchema = z
  .tuple([coordinateSchema, coordinateSchema])
  .transform(([x, y]) => ({x, y}));

export type AnalyzeOptions = {
  marker?: z.infer<typeof markerSchema>;
  ballRegionCenter?: z.infer<typeof pointSchema>;
};

function parseList<Value>(
  name: string,
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (text === undefined) {
    return undefined;
  }
  const result = schema.safeParse(text.split(','));
  if (!result.success) {
    throw new Error(
      `Invalid --${name} ${text}: ${result.error.issues[0].message}\n${USAGE}`,
    );
  }
  return result.data;
}

export function parseOptions(
  args: string[],
): AnalyzeOptions & {filePaths: string[]} {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {marker: {type: 'string'}, 'ball-region': {type: 'string'}},
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  return {
    filePaths: positionals,
    marker: parseList('marker', values.marker, markerSchema),
    ballRegionCenter: parseList(
      'ball-region',
      values['ball-region'],
      pointSchema,
    ),
  };
}
