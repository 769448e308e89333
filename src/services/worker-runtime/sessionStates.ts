'worklet';

declare global {
  // Module variables are copied into each worklet's closure. Only a global
  // persists on the worker between calls.
  var workerSessionStates: Map<number, unknown> | undefined;
}

function getSessionStates(): Map<number, unknown> {
  globalThis.workerSessionStates ??= new Map();
  return globalThis.workerSessionStates;
}

export function storeSessionState(sessionId: number, state: unknown): void {
  getSessionStates().set(sessionId, state);
}

export function getSessionState(sessionId: number): unknown {
  const states = getSessionStates();
  if (!states.has(sessionId)) {
    throw new Error(`Worker session is disposed: sessionId=${sessionId}`);
  }
  return states.get(sessionId);
}

export function deleteSessionState(sessionId: number): void {
  getSessionStates().delete(sessionId);
}
