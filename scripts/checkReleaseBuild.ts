/** Fails if a build output, by default the app's and the server's, contains development code. */
import { findDevArtifacts } from './releaseScan';

const RELEASE_DIRECTORIES = ['dist', 'server/dist'];

async function main(): Promise<void> {
  const directories = process.argv.length > 2 ? process.argv.slice(2) : RELEASE_DIRECTORIES;
  const findings = (await Promise.all(directories.map(findDevArtifacts))).flat();
  if (findings.length > 0) {
    console.error(`Development code in a release build:\n${findings.join('\n')}`);
    process.exitCode = 1;
  } else {
    console.log(`No development code in ${directories.join(' or ')}.`);
  }
}

void main();
