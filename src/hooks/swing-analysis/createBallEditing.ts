import {showToast} from 'components/Toast';
import {detectBallAt} from 'features/analysis/detectSwing';
import type {Point} from 'features/geometry/types';
import {pauseAtFrame} from 'features/playback/framePosition';
import {t} from 'i18n';

import type {EditingContext} from './types';

export type BallEditing = {
  startPointing(): void;
  findBall(point: Point): Promise<void>;
  setLandingPoint(point: Point): void;
};

export function createBallEditing(
  context: EditingContext,
  onBallFound: () => void,
): BallEditing {
  const {analysis, player, runTask, updateAnalysis, setMode} = context;
  const {keyPositions} = analysis;
  return {
    startPointing() {
      // At the top the club head does not hide the ball.
      pauseAtFrame(player, (keyPositions?.top ?? player.getState()).frameIndex);
      setMode('pointingAtBall');
    },
    async findBall(point) {
      setMode('working');
      const ball = await runTask(t('analysis.ball.running'), source =>
        detectBallAt(source, point, keyPositions),
      );
      if (ball === null) {
        showToast('info', t('analysis.ball.didNotLeave'));
        setMode('pointingAtBall');
        return;
      }
      setMode(ball?.flightPoints.length === 0 ? 'placingLanding' : 'viewing');
      if (ball) {
        updateAnalysis(current => ({...current, ball}));
        pauseAtFrame(player, ball.departure.frameIndex);
        onBallFound();
      }
    },
    setLandingPoint(landingPoint) {
      updateAnalysis(current => ({
        ...current,
        ball: current.ball && {...current.ball, landingPoint},
      }));
      setMode('viewing');
    },
  };
}
