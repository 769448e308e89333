// Examples 1 to 4 are protobuf fixtures from divotmaker/10over. The others are
// Bluetooth packets for handle 1, constructed independently of this code.
import {createRegisteredProtocol} from '../../../dev/fakes/monitor/createRegisteredProtocol';
import {encodeFrame} from './frames';
import {createMessageFrame, FrameType} from './frameTypes';
import {REGISTRATION_PACKET} from './handshake';
import {decodeMessage, encodeMessage, type R10Event} from './messages';
import {readMeasurements, updateCondition} from './readEvent';

const fromHex = (hex: string) => Uint8Array.from(Buffer.from(hex, 'hex'));
const toHex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

function decodeEvent(hex: string): R10Event {
  return decodeMessage(fromHex(hex))?.alerts?.notification?.event ?? {};
}

it('encodes the subscription', () => {
  const bytes = encodeMessage({alerts: {subscribe: {topic: {id: 8}}}});

  expect(toHex(bytes)).toBe('f201060a040a020808');
});

it('decodes the environment', () => {
  const message = decodeMessage(
    fromHex('b2021b5a190d0000a841156666e63e1d0000f042259a99993f2d0000c040'),
  );

  expect(message?.control?.environment).toEqual({
    temperatureC: 21,
    altitudeM: 120,
    densityKgPerM3: expect.closeTo(1.2),
  });
});

it('decodes a complete shot, and turns its leftward spin axis negative', () => {
  const {shot = {}} = decodeEvent(
    'f201531a510808ca3e4c124a082a10011a1d0d00004841159a9999bf1d00008642250000a0402d00002f453000380122140d00003042150000c03f1d000000c025000060c02a0f08e80710dc0b18880e20981128c413',
  );

  expect({id: shot.id, ...readMeasurements(shot)}).toEqual({
    id: 42,
    launchAngleDeg: 12.5,
    launchDirectionDeg: -1.2,
    ballSpeedMps: 67,
    spinAxisDeg: -5,
    spinRpm: 2800,
    clubSpeedMps: 44,
  });
});

it('decodes the fault of a tilted unit', () => {
  const event = decodeEvent(
    'f201191a170808ca3e121a10080310021a0a0d00009040150000c8c0',
  );

  expect(updateCondition({activity: 'ready', fault: null}, event).fault).toBe(
    'tilted',
  );
});

it('encodes a wake request as two packets', () => {
  const packets = encodeFrame(
    createMessageFrame(FrameType.request, 2, {control: {wake: {}}}),
    1,
  );

  expect(packets.map(toHex)).toEqual([
    '0100021904b31302010101010205010102050101',
    '0105b202021a03a17100',
  ]);
});

it('decodes a compact frame whose shot has only a ball speed', () => {
  const onShot = jest.fn();
  const receivePackets = createRegisteredProtocol({onShot});

  receivePackets(
    [
      '0100022b042b8107010101010217010102170101',
      '0112f201141a120808ca3e0d120b08081a071d01',
      '010748423001091b00',
    ].map(fromHex),
  );

  expect(onShot.mock.calls).toEqual([
    [
      {
        ballSpeedMps: 50,
        launchAngleDeg: null,
        launchDirectionDeg: null,
        spinRpm: null,
        spinAxisDeg: null,
        clubSpeedMps: null,
      },
    ],
  ]);
});

it('has the documented registration request', () => {
  expect(toHex(REGISTRATION_PACKET)).toBe('00000100000000000000010000');
});
