/** State that stays on the worker between calls, such as decoded frames. */
export interface WorkerSession<State> {
  run<Args extends unknown[], Result>(
    worklet: (state: State, ...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
  /** Releases the state. Later calls to `run` reject. */
  dispose(): Promise<void>;
}

/**
 * Runs synchronous worklets off the UI and JavaScript threads, in call order.
 *
 * Arguments and results are copied, so they must be plain data. A typed array
 * is copied with its whole backing buffer, and an object is copied only once:
 * do not mutate an argument after passing it.
 */
export interface WorkerRuntime {
  run<Args extends unknown[], Result>(
    worklet: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
  createSession<Args extends unknown[], State>(
    createState: (...args: Args) => State,
    ...args: Args
  ): Promise<WorkerSession<State>>;
}
