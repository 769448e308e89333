import type {Air} from 'features/shots/air';
import {parse} from 'protobufjs';
import {R10_SCHEMA} from './schema';

type Status = {status?: number};

export type R10Shot = {
  id?: number;
  kind?: number;
  ball?: {
    launchAngleDeg?: number;
    directionDeg?: number;
    speedMps?: number;
    /** Positive curves left. */
    spinAxisDeg?: number;
    spinRpm?: number;
  };
  club?: {speedMps?: number};
};

export type R10Event = {
  state?: Status;
  shot?: R10Shot;
  fault?: {cause?: number};
};

/** The `Envelope` of the schema. A field that was not sent is absent. */
export type R10Message = {
  alerts?: {
    subscribe?: {topic?: {id?: number}};
    subscribeReply?: {result?: Status};
    notification?: {topicId?: number; event?: R10Event};
  };
  control?: {
    wake?: object;
    wakeReply?: Status;
    environment?: Partial<Air>;
    environmentReply?: Status;
  };
};

const envelopeType = parse(R10_SCHEMA).root.lookupType('Envelope');

export function encodeMessage(message: R10Message): Uint8Array {
  return envelopeType.encode(message).finish();
}

/** Returns null if `bytes` is malformed. */
export function decodeMessage(bytes: Uint8Array): R10Message | null {
  try {
    // A decoded message reads an absent field as 0. `toObject` leaves it out.
    return envelopeType.toObject(envelopeType.decode(bytes));
  } catch {
    return null;
  }
}
