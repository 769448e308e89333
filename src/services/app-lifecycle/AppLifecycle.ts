import type {Unsubscribe} from 'services/subscription';

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
