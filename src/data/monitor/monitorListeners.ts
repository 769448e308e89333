import {storeLoaded} from 'data/store/storeLoaded';
import type {AppStartListening, AppThunk} from 'data/store/types';
import {videosStored} from 'data/videos/videosSlice';
import {attachShotsToClips} from './attachShotsToClips';
import {reconnectMonitor} from './connectionThunks';
import {selectMonitorParams} from './monitorSelectors';
import {recordShot} from './shotThunks';

/** Records shots for the app's lifetime, whichever screen is open. */
function startMonitor(): AppThunk {
  return (dispatch, getState, {services}) => {
    const {monitorLink, appLifecycle, crashReporter} = services;
    const reconnect = () =>
      dispatch(reconnectMonitor()).catch(crashReporter.reportError);
    monitorLink.setParams(selectMonitorParams(getState()));
    monitorLink.onShot(measurements => dispatch(recordShot(measurements)));
    monitorLink.onBluetoothOn(reconnect);
    appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        reconnect();
      }
    });
    reconnect();
  };
}

export function registerMonitorListeners(start: AppStartListening): void {
  start({
    actionCreator: storeLoaded,
    effect: (_action, {dispatch}) => dispatch(startMonitor()),
  });
  start({
    predicate: (_action, state, previousState) =>
      selectMonitorParams(state) !== selectMonitorParams(previousState),
    effect: (_action, {getState, extra}) =>
      extra.services.monitorLink.setParams(selectMonitorParams(getState())),
  });
  start({
    actionCreator: videosStored,
    effect({payload: videos}, {dispatch}) {
      if (videos.some(video => video.shotClip && !video.shot)) {
        dispatch(attachShotsToClips());
      }
    },
  });
}
