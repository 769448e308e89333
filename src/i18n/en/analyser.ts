export const analyser = {};
