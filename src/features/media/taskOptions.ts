/** Options of every long-running media operation. */
export type TaskOptions = {
  /** Aborting rejects with the MediaError code `cancelled` and removes partial output. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** Options for one stage of a task, which covers `start` to `end` of its progress. */
export function getStageOptions(
  {signal, onProgress}: TaskOptions,
  start: number,
  end: number,
): TaskOptions {
  return {
    signal,
    onProgress: fraction => onProgress?.(start + (end - start) * fraction),
  };
}
