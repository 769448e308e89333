import {isFrameDrawing} from 'features/drawing/drawingGuards';
import type {FrameDrawing} from 'features/drawing/types';
import {z} from 'zod';

export const MAX_WALKTHROUGH_DURATION_MS = 10 * 60 * 1000;

/** Leaves room for one more full drawing below the server's limit of 2 MiB. */
export const MAX_WALKTHROUGH_SIZE_BYTES = 1_800_000;

/** The player's complete state from `timeMs` of the audio onwards. */
const playbackEventSchema = z.object({
  timeMs: z.number(),
  frameIndex: z.int().nonnegative(),
  isPlaying: z.boolean(),
  rate: z.number().positive(),
});

/** One frame's complete shapes from `timeMs` of the audio onwards. */
const drawingEventSchema = z.object({
  timeMs: z.number(),
  drawing: z.custom<FrameDrawing>(isFrameDrawing),
});

/** Both event lists are in time order. */
const walkthroughSchema = z.object({
  version: z.literal(1),
  /** The voice's level, 0 to 1, at even intervals over its duration. */
  waveform: z.array(z.number()),
  playbackEvents: z.array(playbackEventSchema).min(1),
  drawingEvents: z.array(drawingEventSchema),
});

export type PlaybackEvent = z.infer<typeof playbackEventSchema>;
export type DrawingEvent = z.infer<typeof drawingEventSchema>;
export type Walkthrough = z.infer<typeof walkthroughSchema>;

/** The server stores the document unchecked. Returns null unless it is a valid walkthrough. */
export function parseWalkthrough(document: unknown): Walkthrough | null {
  return walkthroughSchema.safeParse(document).data ?? null;
}
