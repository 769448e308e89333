import {fileStoreContract} from '../dev/testing/media/fileStoreContract';
import {frameReaderContract} from '../dev/testing/media/frameReaderContract';
import {videoEditorContract} from '../dev/testing/media/videoEditorContract';
import {getPreviewMediaServices} from './support/previewMediaServices';
import {test} from './support/test';

const contracts = {
  FileStore: fileStoreContract,
  FrameReader: frameReaderContract,
  VideoEditor: videoEditorContract,
};

// One page serves each contract, because loading the app takes longer than a case.
for (const [serviceName, contract] of Object.entries(contracts)) {
  test(`the preview's ${serviceName} keeps the phone's contract`, async ({
    phone,
  }) => {
    test.slow();
    const services = getPreviewMediaServices(phone);
    for (const [title, testBody] of Object.entries(contract)) {
      await test.step(title, () => testBody(services));
      await services.fileStore.remove('videos');
    }
  });
}
