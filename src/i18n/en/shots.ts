export const shots = {};
