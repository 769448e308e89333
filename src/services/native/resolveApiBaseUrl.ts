/** Validates the THROUGHLINE_API_URL build setting. */
export function resolveApiBaseUrl(
  configuredUrl: string | undefined,
  isDebugBuild: boolean,
): string {
  const url = configuredUrl ?? '';
  if (!isDebugBuild && !url.startsWith('https://')) {
    throw new Error(
      `THROUGHLINE_API_URL must be an https URL in a release build, got "${configuredUrl}"`,
    );
  }
  return url.replace(/\/+$/, '');
}
