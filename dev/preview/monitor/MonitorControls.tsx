import {useStoredSetting, type StoredSetting} from '../storedSetting';
import type {MonitorPreviewControls} from './createPreviewMonitorServices';

function SwitchButton({
  label,
  setting,
}: {
  label: string;
  setting: StoredSetting<boolean>;
}) {
  const isSet = useStoredSetting(setting);
  return (
    <button aria-pressed={isSet} onClick={() => setting.set(!isSet)}>
      {label}
    </button>
  );
}

export function MonitorControls({
  controls,
}: {
  controls: MonitorPreviewControls;
}) {
  const {device, radio} = controls;
  return (
    <fieldset>
      <legend>Launch monitor (pair it in Shots)</legend>
      <button onClick={controls.hitShot}>Hit a shot</button>
      <button onClick={controls.hitPartialShot}>Missing fields</button>
      <button onClick={device.tilt}>Tilt</button>
      <button onClick={device.level}>Level</button>
      <button onClick={() => radio.setBatteryPercent(9)}>Low battery</button>
      <button onClick={radio.dropConnection}>Disconnect</button>
      <SwitchButton label="Out of range" setting={controls.isOutOfRange} />
      <SwitchButton label="Bluetooth off" setting={controls.isBluetoothOff} />
    </fieldset>
  );
}
