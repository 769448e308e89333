import {useEffect, useRef} from 'react';

/** The library emits no event for a seek to the current position, or for one it drops. */
const SEEK_TIMEOUT_MS = 500;

/** Turns react-native-video's `onSeek` event into a promise. */
export function useSeekCompletion() {
  const finishSeek = useRef(() => {});

  useEffect(() => () => finishSeek.current(), []);

  const waitForSeek = () => {
    finishSeek.current();
    return new Promise<void>(resolve => {
      const timer = setTimeout(resolve, SEEK_TIMEOUT_MS);
      finishSeek.current = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  };

  return {waitForSeek, handleSeek: () => finishSeek.current()};
}
