import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/dist');
