export const permissionNames = [
  'camera',
  'microphone',
  'photoLibrary',
  'localNetwork',
  'bluetooth',
] as const;

export type PermissionName = (typeof permissionNames)[number];

/** `undetermined` means that a request may still show the system dialog. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(): Promise<void>;
}
