import {useState} from 'react';

/** The item that a sheet is about. It outlives `isVisible`, so the sheet keeps its text while closing. */
export function useSheetTarget<Target>() {
  const [target, setTarget] = useState<Target>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    target,
    isVisible,
    open(nextTarget: Target) {
      setTarget(nextTarget);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}

export type SheetTarget<Target> = ReturnType<typeof useSheetTarget<Target>>;
