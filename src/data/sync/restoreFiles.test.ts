import {backUpVideo} from 'data/videos/videoThunks';
import {listRequests, recordVideo} from '../../../dev/testing/phoneActions';
import {
  advanceTime,
  LEARNER_EMAIL,
  setUpSyncTest,
} from '../../../dev/testing/setUpSyncTest';

const test = setUpSyncTest();

it('repeats no download when the app returns to the foreground meanwhile', async () => {
  const firstPhone = await test.openLearnerPhone();
  for (let count = 0; count < 5; count++) {
    firstPhone.dispatch(backUpVideo(await recordVideo(firstPhone)));
  }
  await advanceTime();
  const phone = await test.openPhone();
  phone.intercept(async (config, send) => {
    if (config.url?.startsWith('/me/videos/')) {
      await new Promise(resolve => setTimeout(resolve, 1000));
    }
    return send(config);
  });
  await phone.signIn(LEARNER_EMAIL);
  await advanceTime();

  phone.setForeground(false);
  phone.setForeground(true);
  await advanceTime(10_000);

  expect(listRequests(phone, /^get \/me\/videos\//)).toHaveLength(5);
});
