// Replaces each library that has native code. Import this before any module of the app.
import {createMemoryKeyValueStorage as mockCreateStorage} from '../fakes/memoryKeyValueStorage';
import * as mockMedia from '../fakes/native/mediaLibraries';
import * as mockPlatform from '../fakes/native/platformLibraries';
import {visionCamera as mockVisionCamera} from '../fakes/native/visionCamera';

jest.mock('@bugsnag/react-native', () => mockPlatform.bugsnag);
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    mockCreateStorage(mockPlatform.systemState.storageRows),
}));
jest.mock('@react-native-community/netinfo', () => mockPlatform.netInfo);
jest.mock('@sayem314/react-native-keep-awake', () => mockPlatform.keepAwake);
jest.mock('react-native-haptic-feedback', () => mockPlatform.hapticFeedback);
jest.mock('react-native-keychain', () => mockPlatform.keychain);
jest.mock('react-native-localize', () => mockPlatform.localize);
jest.mock('react-native-permissions', () => mockPlatform.permissions);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => mockMedia.fileSystem);
jest.mock('react-native-image-picker', () => mockMedia.imagePicker);
jest.mock('react-native-nitro-image', () => ({Images: mockMedia.images}));
jest.mock('react-native-video', () => mockMedia.Video);
jest.mock('react-native-video-trim', () => mockMedia.videoTrim);
jest.mock('react-native-vision-camera', () => mockVisionCamera);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (
    _runtime: object,
    worklet: (...args: unknown[]) => unknown,
    ...args: unknown[]
  ) => worklet(...args),
}));

// These only have to load. Their services have their own tests.
jest.mock('react-native-ble-plx', () => ({}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-tcp-socket', () => ({}));
jest.mock('react-native-zeroconf', () => jest.fn());
