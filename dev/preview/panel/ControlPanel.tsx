import {useEffect} from 'react';
import {createPortal} from 'react-dom';
import {CaptureControls} from '../capture/CaptureControls';
import type {PreviewControls} from '../createPreviewServices';
import {MediaControls} from '../media/MediaControls';
import {MonitorControls} from '../monitor/MonitorControls';
import {AccountControls} from './AccountControls';
import {DeviceControls} from './DeviceControls';
import {NetworkControls} from './NetworkControls';
import {PermissionControls} from './PermissionControls';
import {usePreviewHandle} from './usePreviewHandle';

type Props = {deviceId: string; controls: PreviewControls};

/** Renders the controls into the page around the phone, when there is one. */
export function ControlPanel({deviceId, controls}: Props) {
  const handle = usePreviewHandle(controls);
  const container = window.parent.document.getElementById('panel');

  useEffect(() => {
    window.preview = handle;
    // The outer page outlives a reload of the phone's page.
    const clearContainer = () => container?.replaceChildren();
    window.addEventListener('pagehide', clearContainer);
    return () => window.removeEventListener('pagehide', clearContainer);
  }, [container, handle]);

  if (!container) {
    return null;
  }
  return createPortal(
    <>
      <h1>Throughline preview</h1>
      <AccountControls signIn={handle.signIn} />
      <DeviceControls deviceId={deviceId} />
      <NetworkControls controls={controls.platform} />
      <PermissionControls controls={controls.platform} />
      <MediaControls controls={controls.media} />
      <CaptureControls controls={controls.capture} />
      <MonitorControls controls={controls.monitor} />
    </>,
    container,
  );
}
