import {useStoredSetting} from '../storedSetting';
import type {CapturePreviewControls} from './createPreviewCaptureServices';

export function CaptureControls({
  controls,
}: {
  controls: CapturePreviewControls;
}) {
  const isLimitedTo30Fps = useStoredSetting(controls.isLimitedTo30Fps);
  return (
    <>
      <fieldset>
        <legend>Tee</legend>
        <button onClick={controls.rollBallIn}>Roll a ball in</button>
        <button onClick={controls.hitBall}>Hit it</button>
      </fieldset>
      <fieldset>
        <legend>Phone camera</legend>
        <button
          aria-pressed={isLimitedTo30Fps}
          onClick={() => controls.isLimitedTo30Fps.set(!isLimitedTo30Fps)}>
          Deliver 30 fps
        </button>
        <button onClick={() => controls.endPhoneRecording('interrupted')}>
          Take a call
        </button>
        <button onClick={() => controls.endPhoneRecording('storageFull')}>
          Run out of space
        </button>
      </fieldset>
      <fieldset>
        <legend>Wi-Fi camera</legend>
        <button
          onClick={() => controls.setCameraFaults({isConnectionDropped: true})}>
          Drop connection
        </button>
        <button
          onClick={() =>
            controls.setCameraFaults({isConnectionDropped: false})
          }>
          Restore
        </button>
      </fieldset>
    </>
  );
}
