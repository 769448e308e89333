import type {VideoAnalysis} from 'features/analysis/videoAnalysis';
import type {Player} from 'features/playback/types';

import type {AnalysisTask} from './useAnalysisTask';
import type {UpdateAnalysis} from './useStoredAnalysis';

/** What a touch on the picture means. In `viewing` it goes to the drawing tools. */
export type AnalysisMode =
  | 'viewing'
  | 'placingMarker'
  | 'reseeding'
  | 'working'
  | 'editingTrace'
  | 'pointingAtBall'
  | 'placingLanding';

export type EditingContext = {
  analysis: VideoAnalysis;
  player: Player;
  runTask: AnalysisTask['runTask'];
  updateAnalysis: UpdateAnalysis;
  setMode(mode: AnalysisMode): void;
};
