import type {Permission, PermissionStatus} from 'react-native-permissions';
import {
  createNativePermissions,
  type PermissionsLibrary,
} from './createNativePermissions';

function createLibrary(checked: PermissionStatus, requested: PermissionStatus) {
  const answerWith = (status: PermissionStatus) =>
    jest.fn(
      async (permissions: Permission[]) =>
        Object.fromEntries(permissions.map(name => [name, status])) as never,
    );
  return {
    checkMultiple: answerWith(checked),
    requestMultiple: answerWith(requested),
    openSettings: jest.fn(),
  } satisfies PermissionsLibrary;
}

const ios = {OS: 'ios', Version: '17.0'};

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
] as const)(
  'maps the library status %s to %s',
  async (nativeStatus, expectedStatus) => {
    const permissions = createNativePermissions(
      createLibrary(nativeStatus, 'granted'),
      ios,
    );

    expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
  },
);

it('reports a dismissed dialog as denied', async () => {
  const permissions = createNativePermissions(
    createLibrary('denied', 'denied'),
    ios,
  );

  expect(await permissions.requestPermission('microphone')).toBe('denied');
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
])(
  'requests the Bluetooth permissions of Android API %d',
  async (Version, expectedPermissions) => {
    const library = createLibrary('denied', 'granted');

    await createNativePermissions(library, {
      OS: 'android',
      Version,
    }).requestPermission('bluetooth');

    expect(library.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  },
);

it.each([
  [ios, 'ios.permission.PHOTO_LIBRARY'],
  [{OS: 'android', Version: 28}, 'android.permission.WRITE_EXTERNAL_STORAGE'],
])(
  'requests the permission to save a picture on %j',
  async (platform, expectedPermission) => {
    const library = createLibrary('denied', 'granted');

    await createNativePermissions(library, platform).requestPermission(
      'photoLibrary',
    );

    expect(library.requestMultiple).toHaveBeenCalledWith([expectedPermission]);
  },
);

it('requests nothing to save a picture from Android API 29', async () => {
  const library = createLibrary('denied', 'denied');

  await createNativePermissions(library, {
    OS: 'android',
    Version: 29,
  }).requestPermission('photoLibrary');

  expect(library.requestMultiple).not.toHaveBeenCalled();
});
