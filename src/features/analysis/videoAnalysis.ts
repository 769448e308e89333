import {z} from 'zod';

export const KEY_POSITION_NAMES = [
  'address',
  'top',
  'impact',
  'finish',
] as const;
export const TRACE_TARGETS = ['clubHead', 'hands'] as const;

/** A trace is drawn only through points with at least this confidence. */
export const MIN_TRACE_CONFIDENCE = 0.5;

// Coordinates are normalised to the rotated picture.
const pointSchema = z.object({x: z.number(), y: z.number()});

// The timestamp identifies the frame in a rendition with another frame count.
const frameTimeSchema = z.object({
  frameIndex: z.int().nonnegative(),
  timestampMs: z.number().nonnegative(),
});

const timedPointSchema = pointSchema.extend(frameTimeSchema.shape);

const tracePointSchema = timedPointSchema.extend({
  confidence: z.number().min(0).max(1),
});

const traceSchema = z.object({
  /** Points that the user placed or dragged, in frame order. */
  markers: z.array(timedPointSchema),
  /** One point per traced frame, in frame order. */
  points: z.array(tracePointSchema),
});

const keyPositionsSchema = z.object({
  address: frameTimeSchema,
  top: frameTimeSchema,
  impact: frameTimeSchema,
  finish: frameTimeSchema,
});

const ballSchema = pointSchema.extend({
  /** Fraction of the picture's width. */
  radius: z.number().nonnegative(),
  /** The first frame in which the ball has left its position at rest. */
  departure: frameTimeSchema,
  /** Detected positions after departure, in frame order. */
  flightPoints: z.array(timedPointSchema),
  /** The user's correction of the fitted landing point. */
  landingPoint: pointSchema.nullable(),
});

/**
 * What is measured or corrected for one video. Tempo, the fitted flight and
 * the power point are derived from it when they are drawn.
 */
export const videoAnalysisSchema = z.object({
  version: z.literal(1),
  /** Null when the video has no swing. */
  keyPositions: keyPositionsSchema.nullable(),
  /** The golfer's centre and rough height, as a fraction of the picture's. */
  golfer: z
    .object({center: pointSchema, height: z.number().positive()})
    .nullable(),
  /** Null when no ball leaves. */
  ball: ballSchema.nullable(),
  traces: z.object({
    clubHead: traceSchema.nullable(),
    hands: traceSchema.nullable(),
  }),
});

export type KeyPositionName = (typeof KEY_POSITION_NAMES)[number];
export type TraceTarget = (typeof TRACE_TARGETS)[number];
export type FrameTime = z.infer<typeof frameTimeSchema>;
export type TimedPoint = z.infer<typeof timedPointSchema>;
export type TracePoint = z.infer<typeof tracePointSchema>;
export type Trace = z.infer<typeof traceSchema>;
export type KeyPositions = z.infer<typeof keyPositionsSchema>;
export type Ball = z.infer<typeof ballSchema>;
export type VideoAnalysis = z.infer<typeof videoAnalysisSchema>;

export const EMPTY_ANALYSIS: VideoAnalysis = {
  version: 1,
  keyPositions: null,
  golfer: null,
  ball: null,
  traces: {clubHead: null, hands: null},
};

/** Returns null for a missing or invalid document, such as a newer version. */
export function parseVideoAnalysis(document: unknown): VideoAnalysis | null {
  return videoAnalysisSchema.safeParse(document).data ?? null;
}
