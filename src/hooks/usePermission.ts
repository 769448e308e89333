import {useCallback, useEffect, useState} from 'react';
import type {
  PermissionName,
  PermissionStatus,
} from 'services/permissions/Permissions';
import {useServices} from 'services/ServicesContext';

/** Tracks a permission, and checks it again when the user returns from Settings. */
export function usePermission(name: PermissionName) {
  const {permissions, appLifecycle} = useServices();
  const [status, setStatus] = useState<PermissionStatus | 'checking'>(
    'checking',
  );

  useEffect(() => {
    const refreshStatus = async () => {
      const checkedStatus = await permissions.checkPermission(name);
      // Android reports a denied permission as undetermined until the next request.
      setStatus(current =>
        current === 'denied' && checkedStatus === 'undetermined'
          ? current
          : checkedStatus,
      );
    };
    refreshStatus();
    return appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        refreshStatus();
      }
    });
  }, [appLifecycle, name, permissions]);

  /** Shows the system dialog if needed, and resolves to whether the permission is granted. */
  const requestPermission = useCallback(async () => {
    const requestedStatus = await permissions.requestPermission(name);
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }, [name, permissions]);

  return {status, requestPermission};
}
