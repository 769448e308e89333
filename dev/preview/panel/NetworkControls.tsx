import type {PlatformControls} from '../platform/createPreviewPlatformServices';
import type {NetworkMode} from '../../fakes/simulatedNetwork';
import {useStoredSetting} from '../storedSetting';

const modeOptions: {mode: NetworkMode; label: string}[] = [
  {mode: 'online', label: 'Online'},
  {mode: 'offline', label: 'Offline'},
  {mode: 'slow', label: 'Slow'},
  {mode: 'unauthorized', label: '401'},
  {mode: 'serverError', label: '500'},
];

export function NetworkControls({controls}: {controls: PlatformControls}) {
  const currentMode = useStoredSetting(controls.networkMode);
  return (
    <fieldset>
      <legend>Network</legend>
      {modeOptions.map(({mode, label}) => (
        <button
          key={mode}
          aria-pressed={mode === currentMode}
          onClick={() => controls.networkMode.set(mode)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
