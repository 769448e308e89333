import {registerMediaListeners} from 'data/media/mediaListeners';
import type {AppStartListening} from './types';

/** Each function registers the action listeners of one area. */
export const LISTENER_REGISTRARS: ((start: AppStartListening) => void)[] = [
  registerMediaListeners,
];
