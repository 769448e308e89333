import {fixtures} from '../../dev/fixtures/fixtures';
import {openFixture} from '../support/analyser';
import {navigate, pressButton, setNetworkMode, signIn} from '../support/app';
import {captureState} from '../support/captureState';
import {chooseVideoAction} from '../support/media';
import {drawLine} from '../support/reviews';
import {refuseDrawings, setStorageFull} from '../support/sync';
import {expect, test} from '../support/test';
import {getImportedTitle} from '../support/videos';

const {path} = fixtures.portrait;

test('uploads: signed out and empty', async ({phone, createAccount}) => {
  await navigate(phone, 'SyncQueue');
  await captureState(phone, 'uploads-signed-out');

  await signIn(
    phone,
    await createAccount({role: 'learner', nickname: 'Test Learner'}),
  );
  await expect(phone.getByText('Nothing waiting')).toBeVisible();
  await captureState(phone, 'uploads-empty');
});

test('uploads: offline, in progress, retrying, failed and unsaved', async ({
  phone,
  createAccount,
}) => {
  await signIn(
    phone,
    await createAccount({role: 'learner', nickname: 'Test Learner'}),
  );
  await openFixture(phone, path);
  await setNetworkMode(phone, 'offline');
  await drawLine(phone);
  await pressButton(phone, 'Screenshot');
  await expect
    .poll(() =>
      phone.evaluate(() => Object.keys(window.preview.getState().savedImages)),
    )
    .toHaveLength(1);
  await pressButton(phone, 'Back');
  await chooseVideoAction(phone, getImportedTitle(path), 'Back up');
  await navigate(phone, 'SyncQueue');
  await expect(phone.getByText('3 items to send')).toBeVisible();
  await captureState(phone, 'uploads-offline');

  await refuseDrawings(phone, 413, 'record_limit_reached');
  await phone.route('**/saved-images/*', route => route.abort());
  // The backup's last request stays unanswered.
  await phone.route('**/videos', () => {});
  await setNetworkMode(phone, 'online');
  await expect(phone.getByText('Sending 100%')).toBeVisible();
  await captureState(phone, 'uploads-mixed');

  await pressButton(phone, 'Don’t send: Drawing');
  await captureState(phone, 'uploads-discard');

  await setStorageFull(phone, true);
  await pressButton(phone, 'Don’t send');
  await expect(phone.getByText(/^Your latest changes/)).toBeVisible();
  await captureState(phone, 'storage-full');
});
