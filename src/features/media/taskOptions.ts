/** Options of every long-running media operation. */
export type TaskOptions = {
  /** Aborting rejects with the MediaError code `cancelled` and removes partial output. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
};
