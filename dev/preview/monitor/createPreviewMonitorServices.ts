import {isKnownClub, type Club} from 'features/shots/clubs';
import {DEFAULT_MONITOR_PARAMS} from 'features/shots/monitorParams';
import type {MonitorServices} from 'services/monitorServices';
import {createFakeMonitorLink} from '../../fakes/monitor/createFakeMonitorLink';
import type {PreviewContext} from '../previewContext';
import {createStoredSetting, type StoredSetting} from '../storedSetting';

function createSwitch(
  key: string,
  apply: (isSet: boolean) => void,
): StoredSetting<boolean> {
  const setting = createStoredSetting(key, false);
  apply(setting.get());
  setting.subscribe(() => apply(setting.get()));
  return setting;
}

export async function createPreviewMonitorServices({deviceId}: PreviewContext) {
  const {monitorLink, monitor, radio} = createFakeMonitorLink();
  // The protocol has no club command, so the simulated golfer reads the app's choice here.
  let chosenClub: Club = DEFAULT_MONITOR_PARAMS.club;
  const services: MonitorServices = {
    monitorLink: {
      ...monitorLink,
      setParams(params) {
        chosenClub = isKnownClub(params.club) ? params.club : chosenClub;
        monitorLink.setParams(params);
      },
    },
  };
  const controls = {
    device: monitor,
    radio,
    hitShot: () => monitor.hitShot(chosenClub),
    hitPartialShot: () => monitor.hitPartialShot(chosenClub),
    isBluetoothOff: createSwitch(`${deviceId}:isBluetoothOff`, isOff =>
      radio.setAdapterState(isOff ? 'off' : 'on'),
    ),
    isOutOfRange: createSwitch(`${deviceId}:isMonitorOutOfRange`, isOut =>
      radio.setInRange(!isOut),
    ),
  };
  return {services, controls};
}

export type MonitorPreviewControls = Awaited<
  ReturnType<typeof createPreviewMonitorServices>
>['controls'];
