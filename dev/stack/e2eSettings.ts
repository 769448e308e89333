export const e2eDatabaseName = 'throughline_e2e';

export const e2ePreviewPort = 18082;

/** Answers only once the whole stack is ready. */
export const e2eReadinessPort = 18083;
