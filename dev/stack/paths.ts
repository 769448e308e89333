import path from 'node:path';

export const projectDirectory = path.resolve(__dirname, '../..');

export const serverDirectory = path.join(projectDirectory, 'server');

/** Holds everything that the development stack writes. Git ignores it. */
export const stateDirectory = path.join(projectDirectory, '.dev');
