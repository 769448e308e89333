import {fixtures} from '../../dev/fixtures/fixtures';
import {readLabels} from '../../dev/seed/videos/readLabels';
import {
  ANALYSIS_TIMEOUT,
  openAnalyzedVideo,
  openDemoVideo,
  openOccludedVideo,
  tapPicture,
  traceFromMarker,
} from '../support/analysis';
import {pressButton} from '../support/app';
import {captureState} from '../support/captureState';
import {expect, test} from '../support/test';

test.slow();

test('trace and power point', async ({phone}) => {
  await openDemoVideo(phone, 'driver-face-on');
  await captureState(phone, 'analysis-found');
  await phone.getByRole('switch', {name: 'Trace'}).click();
  await captureState(phone, 'analysis-marker');
  await traceFromMarker(phone, readLabels('driver-face-on').clubHead[0]);
  await phone.getByRole('switch', {name: 'Power point'}).click();
  await captureState(phone, 'analysis-trace', {hasLandscape: true});
  await pressButton(phone, 'Edit trace');
  await captureState(phone, 'analysis-editing', {hasLandscape: true});
});

test('break', async ({phone}) => {
  await openOccludedVideo(phone);
  await phone.getByRole('switch', {name: 'Trace'}).click();
  await tapPicture(phone, readLabels('driver-face-on').clubHead[0]);
  await expect(phone.getByText(/^Lost the club head/)).toBeVisible(
    ANALYSIS_TIMEOUT,
  );
  await captureState(phone, 'analysis-break');
});

test('ball flight and key positions', async ({phone}) => {
  await openDemoVideo(phone, 'driver-down-the-line');
  await phone.getByRole('switch', {name: 'Ball flight'}).click();
  await captureState(phone, 'analysis-ball-flight');
  await phone.getByRole('button', {name: /Adjust key positions/}).click();
  await captureState(phone, 'analysis-key-positions');
});

test('no swing', async ({phone}) => {
  await openAnalyzedVideo(phone, fixtures.landscape.path);
  await captureState(phone, 'analysis-no-swing');
});
