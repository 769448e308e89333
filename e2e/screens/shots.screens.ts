import type {Page} from '@playwright/test';
import {createShot} from '../../dev/testing/sampleRecords';
import {
  navigate,
  openTab,
  pressButton,
  setDeniedPermissions,
} from '../support/app';
import {captureState} from '../support/captureState';
import {createLabelledAnalysis} from '../support/labelledAnalysis';
import {
  chooseClub,
  chooseOption,
  getSessionCards,
  hitRandomShots,
  openMonitorSearch,
  pairMonitor,
} from '../support/monitor';
import {
  createReview,
  drawLine,
  markReviewed,
  openReview,
  test,
} from '../support/reviews';
import {expect} from '../support/test';

async function captureWithText(
  page: Page,
  text: string,
  stateName: string,
): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible({timeout: 20_000});
  await captureState(page, stateName);
}

test('pairing', async ({phone}) => {
  await openTab(phone, 'Shots');
  await captureState(phone, 'shots-empty');
  await setDeniedPermissions(phone, ['bluetooth']);
  await openMonitorSearch(phone);
  await captureWithText(
    phone,
    'Bluetooth access is off',
    'monitor-permission-denied',
  );

  await pressButton(phone, 'Back');
  await setDeniedPermissions(phone, []);
  await phone.evaluate(() => {
    window.preview.monitor.isBluetoothOff.set(true);
    window.preview.monitor.isOutOfRange.set(true);
  });
  await openMonitorSearch(phone);
  await captureWithText(phone, 'Bluetooth is off', 'monitor-bluetooth-off');
  await phone.evaluate(() => window.preview.monitor.isBluetoothOff.set(false));
  await captureWithText(phone, 'Looking for your monitor', 'monitor-searching');
  await captureWithText(phone, 'No monitor found', 'monitor-nothing-found');

  await phone.evaluate(() => {
    window.preview.monitor.isOutOfRange.set(false);
    window.preview.monitor.device.setRegistrationStatus(
      'authenticationPending',
    );
  });
  await pressButton(phone, 'Search again');
  await captureWithText(phone, 'Monitors nearby', 'monitor-found');
  await pressButton(phone, 'Pair');
  await captureWithText(phone, 'Finish pairing', 'monitor-needs-bonding');
});

test('live session', async ({phone}) => {
  await pairMonitor(phone);
  await captureState(phone, 'shots-ready');
  await pressButton(phone, 'Monitor settings');
  await phone.getByLabel('Altitude (ft)').fill('high');
  await phone.getByLabel('Tee to target (yd)').fill('150');
  await captureWithText(phone, 'Enter a number', 'monitor-settings-invalid');
  await phone.getByLabel('Altitude (ft)').fill('0');
  await pressButton(phone, 'Save');

  await hitRandomShots(phone, 12);
  await captureWithText(phone, '12 shots', 'shots-live');
  await pressButton(phone, /^Shot 12 /);
  await captureWithText(phone, 'Change club', 'shots-actions');
  await pressButton(phone, 'Show all numbers');
  await expect(phone.getByRole('dialog').getByText('Ball speed')).toBeVisible();
  await captureState(phone, 'shots-details');
  await phone.keyboard.press('Escape');
});

test('problems', async ({phone}) => {
  await pairMonitor(phone);
  await phone.evaluate(() => {
    window.preview.monitor.hitPartialShot();
    window.preview.monitor.device.tilt();
  });
  await captureWithText(phone, 'The monitor is tilted', 'shots-tilted');
  await phone.evaluate(() => window.preview.monitor.isOutOfRange.set(true));
  await captureWithText(phone, 'Connection lost', 'shots-connection-lost');
  await phone.evaluate(() => window.preview.monitor.isOutOfRange.set(false));
  await navigate(phone, 'LaunchMonitor');
  await captureWithText(phone, '82%', 'monitor-paired');
});

test('history', async ({phone}) => {
  await navigate(phone, 'ShotHistory');
  await captureWithText(phone, 'No saved sessions yet', 'shot-history-empty');
  await pressButton(phone, 'Go to Shots');
  await pairMonitor(phone);
  await hitRandomShots(phone, 6);
  await pressButton(phone, 'Save session');
  for (const club of ['Driver', '7 iron', 'Pitching wedge']) {
    await chooseClub(phone, club);
    await hitRandomShots(phone, 8);
  }
  await pressButton(phone, 'Save session');
  await pressButton(phone, 'History');
  await captureWithText(phone, '24 shots', 'shot-history-sessions');
  await phone.getByRole('tab', {name: 'Clubs'}).click();
  await captureWithText(phone, 'Typical carry', 'shot-history-clubs');
  await phone.getByRole('tab', {name: 'Sessions'}).click();
  await pressButton(phone, /^Date: /);
  await captureWithText(phone, 'Last 7 days', 'shot-history-dates');
  await chooseOption(phone, 'Today');

  await getSessionCards(phone).filter({hasText: '24 shots'}).click();
  await captureWithText(phone, 'Where they landed', 'shot-session');
  await phone.getByRole('radio', {name: '7 iron'}).click();
  await captureWithText(phone, 'Averages', 'shot-session-club');
  await pressButton(phone, 'Delete session');
  await captureWithText(phone, 'Delete this session?', 'shot-session-delete');
});

test('a review with an analysis and a shot', async ({phone, pair}) => {
  const reviewId = await createReview(pair, {
    demoVideoName: 'driver-face-on',
    analysis: createLabelledAnalysis('driver-face-on'),
    shot: createShot({club: 'driver'}),
    note: 'My drives keep starting left. Is it the top?',
  });
  await openReview(phone, pair.coach, reviewId);
  await phone.getByRole('radio', {name: 'Impact'}).click();
  await captureState(phone, 'review-with-shot', {hasLandscape: true});

  await pressButton(phone, 'Choose a tool');
  await drawLine(phone);
  await captureState(phone, 'review-drawing-with-shot');
  await markReviewed(phone, 'Keep your weight moving towards the target.');
  await pressButton(phone, 'Back');
  await openReview(phone, pair.learner, reviewId);
  await captureState(phone, 'review-result-with-shot', {hasLandscape: true});
});
