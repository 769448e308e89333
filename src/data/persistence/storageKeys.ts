export const FORMAT_VERSION_KEY = 'formatVersion';

/** State rows are named `state/<slice>/<row key>`. */
export const STATE_PREFIX = 'state/';

/** Invalid rows are moved to `recovery/<epoch ms>/<original key>`. */
export const RECOVERY_PREFIX = 'recovery/';
