import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { REPOSITORY_DIRECTORY } from './paths';

/** Exports the dev entry for the browser into dev/dist. SKIP_EXPORT=1 reuses the last export. */
export default function exportPreview(): void {
  if (process.env.SKIP_EXPORT) return;
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
