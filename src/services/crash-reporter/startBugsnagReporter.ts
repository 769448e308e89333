import type Bugsnag from '@bugsnag/react-native';
import type {CrashReporter} from './CrashReporter';

export type BugsnagLibrary = Pick<
  typeof Bugsnag,
  'notify' | 'setUser' | 'start'
>;

const disabledReporter: CrashReporter = {setUserId() {}, reportError() {}};

export function startBugsnagReporter(bugsnag: BugsnagLibrary): CrashReporter {
  try {
    // Request breadcrumbs hold URLs, and signed URLs grant access to private videos.
    bugsnag.start({onBreadcrumb: breadcrumb => breadcrumb.type !== 'request'});
  } catch {
    // The JavaScript start throws when the build has no API key, so the native start was skipped.
    return disabledReporter;
  }
  return {
    setUserId: userId => bugsnag.setUser(userId ?? undefined),
    reportError: error =>
      bugsnag.notify(error instanceof Error ? error : new Error(String(error))),
  };
}
