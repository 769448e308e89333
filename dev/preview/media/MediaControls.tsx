import {useStoredSetting} from '../storedSetting';
import type {PreviewMediaControls} from './createPreviewMediaServices';

export function MediaControls({controls}: {controls: PreviewMediaControls}) {
  const isDiskFull = useStoredSetting(controls.isDiskFull);
  const isAndroidSurface = useStoredSetting(controls.isAndroidSurface);
  const sharedText = useStoredSetting(controls.sharedText);

  const toggleAndroidSurface = () => {
    controls.isAndroidSurface.set(!isAndroidSurface);
    window.location.reload();
  };

  return (
    <fieldset>
      <legend>Media</legend>
      <button
        aria-pressed={isDiskFull}
        onClick={() => controls.isDiskFull.set(!isDiskFull)}>
        Full disk
      </button>
      <button aria-pressed={isAndroidSurface} onClick={toggleAndroidSurface}>
        Android video surface
      </button>
      {sharedText && <p>Last shared text: {sharedText}</p>}
    </fieldset>
  );
}
