import {TEMPORARY_DIRECTORY} from 'services/file-store/paths';

import {fixtures} from '../../../dev/fixtures/fixtures';
import {storeFixture} from '../../../dev/testing/media/contractSupport';
import {frameReaderContract} from '../../../dev/testing/media/frameReaderContract';
import {runOnPhoneCode} from '../../../dev/testing/media/runOnPhoneCode';

it.each(Object.entries(frameReaderContract))('%s', (_title, testBody) =>
  runOnPhoneCode(testBody),
);

it('removes its sheets when the batch handler fails', () =>
  runOnPhoneCode(async ({fileStore, frameReader}) => {
    const video = await storeFixture(fileStore, fixtures.landscape);
    const range = {startFrameIndex: 0, endFrameIndex: 99};

    const read = frameReader.readFrames({video, range, size: video.size}, () =>
      Promise.reject(new Error('handler')),
    );

    await expect(read).rejects.toThrow('handler');
    expect(await fileStore.list(TEMPORARY_DIRECTORY)).toEqual([]);
  }));
