import {useRef} from 'react';

/** Closes a sheet first and runs the chosen action afterwards, so that the action can present a modal. */
export function useDeferredAction(closeSheet: () => void) {
  const pendingAction = useRef<(() => void) | null>(null);

  const deferAction = (action: () => void) => {
    pendingAction.current = action;
    closeSheet();
  };

  const runPendingAction = () => {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  };

  return {deferAction, runPendingAction};
}
