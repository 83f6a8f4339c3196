import path from 'node:path';

export const inRoot = (...parts: string[]) => path.resolve(__dirname, '..', ...parts);
