import {
  permissionNames,
  type PermissionName,
} from 'services/permissions/Permissions';
import type {PlatformControls} from '../platform/createPreviewPlatformServices';
import {useStoredSetting} from '../storedSetting';

const permissionLabels: Record<PermissionName, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  photoLibrary: 'Photos',
  localNetwork: 'Local network',
  bluetooth: 'Bluetooth',
};

export function PermissionControls({controls}: {controls: PlatformControls}) {
  const deniedNames = useStoredSetting(controls.deniedPermissions);
  const settingsOpenCount = useStoredSetting(controls.settingsOpenCount);
  const togglePermission = (name: PermissionName) =>
    controls.deniedPermissions.set(
      deniedNames.includes(name)
        ? deniedNames.filter(deniedName => deniedName !== name)
        : [...deniedNames, name],
    );
  return (
    <fieldset>
      <legend>Deny a permission</legend>
      {permissionNames.map(name => (
        <button
          key={name}
          aria-pressed={deniedNames.includes(name)}
          onClick={() => togglePermission(name)}>
          {permissionLabels[name]}
        </button>
      ))}
      {settingsOpenCount > 0 && (
        <p>Requests to open Settings: {settingsOpenCount}</p>
      )}
    </fieldset>
  );
}
