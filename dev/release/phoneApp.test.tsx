// Renders the app as index.js does, over fakes of the native libraries. Jest runs it as iOS and as Android.
import '../testing/installFakeNetwork';
import '../testing/mockNativeLibraries';
import '@shopify/flash-list/jestSetup';

import {
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {mkdir, rm} from 'node:fs/promises';
import {AppRegistry, Platform} from 'react-native';
import {registerApp} from 'registerApp';
import {createNativeServices} from 'services/native/createNativeServices';
import {apiServer} from '../fakes/native/fakeNetwork';
import {containerDirectory, seekVideo} from '../fakes/native/mediaLibraries';
import {bugsnag, systemState} from '../fakes/native/platformLibraries';

configure({asyncUtilTimeout: 30_000});

// RTK Query's cache timers outlive the app, and would keep Jest running.
const setBlockingTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout: (...args: Parameters<typeof setBlockingTimeout>) =>
    setBlockingTimeout(...args).unref(),
});

const user = userEvent.setup();
const consoleError = jest.spyOn(console, 'error').mockImplementation();

async function launchApp() {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockReturnValue('');
  registerApp(createNativeServices());
  const [, getComponent] = registerComponent.mock.lastCall ?? [];
  const PhoneApp = getComponent?.() ?? (() => null);
  render(<PhoneApp />);
  await screen.findByRole('tab', {name: 'Library'});
}

async function press(role: 'button' | 'tab', name: string | RegExp) {
  await user.press(await screen.findByRole(role, {name, disabled: false}));
}

async function importVideo() {
  await press('tab', 'My Videos');
  await press('button', 'Import videos');
}

async function openImportedVideo() {
  await importVideo();
  await press('button', 'Play Driver');
  fireEvent(await screen.findByTestId('drawing-stage'), 'layout', {
    nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 520}},
  });
  await screen.findByText('No swing found');
}

async function signUp(email: string) {
  await press('tab', 'Reviews');
  await press('button', 'Sign in');
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await press('button', 'Email me a code');
  const codeField = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(codeField, apiServer.db.codesByEmail.get(email));
  fireEvent.changeText(
    await screen.findByLabelText('Nickname'),
    'Test Learner',
  );
  await press('button', 'Get started');
  await screen.findByText('Nothing waiting');
}

/** A phone cannot draw a string whose nearest native view is not a Text. */
function listStringsOutsideText() {
  return screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string' && String(node.type) !== 'Text',
  ).flatMap(node => node.children.filter(child => typeof child === 'string'));
}

/** Timers and FFmpeg are real here, so React's warning about updates outside `act` is expected. */
function listConsoleErrors() {
  return consoleError.mock.calls.filter(
    ([message]) => !String(message).includes('not wrapped in act'),
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  Object.values(systemState).forEach(collection => collection.clear());
  await mkdir(containerDirectory, {recursive: true});
});

afterAll(() => rm(containerDirectory, {recursive: true, force: true}));

describe(`on ${Platform.OS}`, () => {
  afterEach(() => {
    expect(listStringsOutsideText()).toEqual([]);
    expect(listConsoleErrors()).toEqual([]);
    expect(bugsnag.notify).not.toHaveBeenCalled();
  });

  it('launches into the Library', async () => {
    await launchApp();

    expect(await screen.findByText('No videos yet')).toBeOnTheScreen();
  });

  it.each(['My Videos', 'Reviews', 'Shots'])('opens the %s tab', async name => {
    await launchApp();

    await press('tab', name);

    expect(await screen.findByRole('heading', {name})).toBeOnTheScreen();
  });

  it('lists an imported video', async () => {
    await launchApp();

    await importVideo();

    expect(
      await screen.findByRole('button', {name: 'Play Driver'}),
    ).toBeOnTheScreen();
  });

  it("steps to the position at which the platform's player shows frame 1", async () => {
    await launchApp();
    await openImportedVideo();

    fireEvent(
      screen.getByRole('slider', {name: 'Frame ruler'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );

    // At 240 fps, frame 1 starts at 4.2 ms.
    const expectedSeconds = Platform.OS === 'ios' ? 0.006 : 0.002;
    await waitFor(() =>
      expect(seekVideo).toHaveBeenLastCalledWith(expectedSeconds, 0),
    );
  });

  it('lists a video recorded in Capture', async () => {
    await launchApp();
    await press('tab', 'Capture');

    await press('button', 'Record');
    await press('button', 'Stop and save');

    expect(
      await screen.findByRole('button', {name: /^Play Swing at/}),
    ).toBeOnTheScreen();
  });

  it('stays signed in after a relaunch', async () => {
    await launchApp();
    await signUp('sam@example.com');
    screen.unmount();

    await launchApp();
    await press('tab', 'Reviews');

    expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
  });
});
