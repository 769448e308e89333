import './installFastRefresh';

import {App} from 'App';
import {createRoot} from 'react-dom/client';
import {createPreviewServices} from './createPreviewServices';
import {ControlPanel} from './panel/ControlPanel';
import {PhoneFrame} from './PhoneFrame';
import type {NetworkMode} from '../fakes/simulatedNetwork';
import type {PreviewContext} from './previewContext';
import {createStoredSetting} from './storedSetting';

async function startPreview(): Promise<void> {
  const deviceId = new URLSearchParams(location.search).get('device') ?? 'a';
  const configResponse = await fetch('/config.json');
  const context: PreviewContext = {
    deviceId,
    config: await configResponse.json(),
    networkMode: createStoredSetting<NetworkMode>(
      `${deviceId}:network`,
      'online',
    ),
  };
  const {services, controls} = await createPreviewServices(context);
  await Promise.all([...document.fonts].map(font => font.load()));

  createRoot(document.getElementById('root') as HTMLElement).render(
    <PhoneFrame>
      <App services={services}>
        <ControlPanel deviceId={deviceId} controls={controls} />
      </App>
    </PhoneFrame>,
  );
}

startPreview();
