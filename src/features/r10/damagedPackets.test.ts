import fc from 'fast-check';
import {
  createRegisteredProtocol,
  encodeDeviceEvent,
} from '../../../dev/fakes/monitor/createRegisteredProtocol';
import {concatBytes} from './bytes';
import {encodeFrame} from './frames';
import {FrameType} from './frameTypes';

const FINAL_SHOT_ID = 99;

type Damage =
  | {kind: 'none'}
  | {kind: 'dropPacket' | 'repeatPacket' | 'truncate'; position: number}
  | {kind: 'changeByte'; position: number; mask: number}
  | {kind: 'insertNoise'; position: number; noise: Uint8Array};

/** Each shot's values follow from its ID, so a value that changed on the way is detected. */
function encodeShot(id: number): Uint8Array[] {
  return encodeDeviceEvent({
    shot: {id, ball: {speedMps: id, launchAngleDeg: id / 2, spinRpm: id * 100}},
  });
}

function getExpectedMeasurements(id: number) {
  return {
    ballSpeedMps: id,
    launchAngleDeg: id / 2,
    spinRpm: id * 100,
    launchDirectionDeg: null,
    spinAxisDeg: null,
    clubSpeedMps: null,
  };
}

function splitPackets(packets: Uint8Array[], dataLength: number): Uint8Array[] {
  const stream = concatBytes(...packets.map(packet => packet.subarray(1)));
  return Array.from(
    {length: Math.ceil(stream.length / dataLength)},
    (_, index) =>
      concatBytes(
        [1],
        stream.subarray(index * dataLength, (index + 1) * dataLength),
      ),
  );
}

function applyDamage(packets: Uint8Array[], damage: Damage): Uint8Array[] {
  if (damage.kind === 'none') {
    return packets;
  }
  const index = damage.position % packets.length;
  const packet = packets[index];
  const replacePacket = (...replacements: Uint8Array[]) => [
    ...packets.slice(0, index),
    ...replacements,
    ...packets.slice(index + 1),
  ];
  switch (damage.kind) {
    case 'dropPacket':
      return replacePacket();
    case 'repeatPacket':
      return replacePacket(packet, packet);
    case 'truncate':
      return packets.slice(0, index);
    case 'insertNoise':
      return replacePacket(
        packet,
        concatBytes([1], damage.noise),
        damage.noise,
      );
    case 'changeByte': {
      const damagedOffset =
        Math.floor(damage.position / packets.length) % packet.length;
      return replacePacket(
        packet.map((byte, offset) =>
          offset === damagedOffset ? byte ^ damage.mask : byte,
        ),
      );
    }
  }
}

const position = fc.nat(2000);
const transmissions = fc.array(
  fc.record({
    // Few IDs, so that whole shots repeat often.
    id: fc.integer({min: 1, max: 8}),
    dataLength: fc.integer({min: 1, max: 80}),
    damage: fc.oneof(
      fc.constant({kind: 'none'} as const),
      fc.record({
        kind: fc.constantFrom('dropPacket', 'repeatPacket', 'truncate'),
        position,
      }),
      fc.record({
        kind: fc.constant('changeByte'),
        position,
        mask: fc.integer({min: 1, max: 255}),
      }),
      fc.record({
        kind: fc.constant('insertNoise'),
        position,
        noise: fc.uint8Array({maxLength: 40}),
      }),
    ),
  }),
  {maxLength: 20},
);

type Outcome = {
  shots: {ballSpeedMps: number | null}[];
  sentIds: number[];
  intactIds: number[];
};

/** Sends each generated sequence, then one intact shot, and passes the outcome to `check`. */
function assertForDamagedStreams(check: (outcome: Outcome) => void): void {
  fc.assert(
    fc.property(transmissions, sequence => {
      const shots: Outcome['shots'] = [];
      const receivePackets = createRegisteredProtocol({
        onShot: shot => shots.push(shot),
      });
      for (const {id, dataLength, damage} of sequence) {
        receivePackets(
          applyDamage(splitPackets(encodeShot(id), dataLength), damage),
        );
      }
      receivePackets(encodeShot(FINAL_SHOT_ID));
      const intact = sequence.filter(({damage}) => damage.kind === 'none');
      check({
        shots,
        sentIds: [...sequence.map(({id}) => id), FINAL_SHOT_ID],
        intactIds: [...intact.map(({id}) => id), FINAL_SHOT_ID],
      });
    }),
    {seed: 20_270_111, numRuns: 1000},
  );
}

it('invents no shot and changes no value', () => {
  assertForDamagedStreams(({shots, sentIds}) => {
    expect(sentIds.map(getExpectedMeasurements)).toEqual(
      expect.arrayContaining(shots),
    );
  });
});

it('reports no shot twice', () => {
  assertForDamagedStreams(({shots}) => {
    expect(new Set(shots.map(shot => shot.ballSpeedMps)).size).toBe(
      shots.length,
    );
  });
});

it('decodes each intact shot, whatever preceded it', () => {
  assertForDamagedStreams(({shots, intactIds}) => {
    expect(shots).toEqual(
      expect.arrayContaining(intactIds.map(getExpectedMeasurements)),
    );
  });
});

it('decodes the next shot after a valid frame with an arbitrary payload', () => {
  const frames = fc.record({
    type: fc.constantFrom(...Object.values(FrameType)),
    payload: fc.uint8Array({maxLength: 300, size: 'max'}),
  });

  fc.assert(
    fc.property(frames, frame => {
      const onShot = jest.fn();
      const receivePackets = createRegisteredProtocol({onShot});

      receivePackets([...encodeFrame(frame, 1), ...encodeShot(FINAL_SHOT_ID)]);

      expect(onShot.mock.calls).toEqual([
        [getExpectedMeasurements(FINAL_SHOT_ID)],
      ]);
    }),
    {seed: 20_270_111, numRuns: 1000},
  );
});
