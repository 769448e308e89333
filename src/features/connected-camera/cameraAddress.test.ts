import {formatCameraAddress, parseCameraAddress} from './cameraAddress';

it.each([
  ['192.168.1.20', {host: '192.168.1.20', port: 80}],
  [' 172.16.0.9:8080 ', {host: '172.16.0.9', port: 8080}],
  ['http://127.0.0.1:8090/', {host: '127.0.0.1', port: 8090}],
  ['ZCam-E2.local', {host: 'zcam-e2.local', port: 80}],
])('parses %j', (text, expected) => {
  expect(parseCameraAddress(text)).toEqual(expected);
});

it.each(['', '192.168.1', '192.168.1.300', '192.168.1.20:70000', 'a b'])(
  'rejects the malformed address %j',
  text => {
    expect(parseCameraAddress(text)).toBeNull();
  },
);

it.each(['203.0.113.7', '172.32.0.1', 'example.com', '10.example.com'])(
  'rejects %j, which is outside the local network',
  text => {
    expect(parseCameraAddress(text)).toBeNull();
  },
);

it('omits the default port', () => {
  expect(formatCameraAddress({host: '192.168.1.20', port: 80})).toBe(
    '192.168.1.20',
  );
});
