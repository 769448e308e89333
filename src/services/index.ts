import type {AnalysisServices} from './analysisServices';
import type {CaptureServices} from './captureServices';
import type {MediaServices} from './mediaServices';
import type {MonitorServices} from './monitorServices';
import type {PlatformServices} from './platformServices';

/** Everything that the app needs from its host. An entry point builds it and passes it to `App`. */
export type Services = PlatformServices &
  MediaServices &
  AnalysisServices &
  CaptureServices &
  MonitorServices;
