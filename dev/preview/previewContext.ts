import type {NetworkMode} from '../fakes/simulatedNetwork';
import type {PreviewConfig} from './previewConfig';
import type {StoredSetting} from './storedSetting';

export type PreviewContext = {
  /** Names one simulated phone. Each has its own storage. */
  deviceId: string;
  config: PreviewConfig;
  networkMode: StoredSetting<NetworkMode>;
};
