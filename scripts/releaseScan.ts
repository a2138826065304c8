import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Text that only dev/, server/dev/ and the tests contain. */
const DEV_MARKERS = [
  /\/dev\/(sign-in|logins|clock|demo-partner)/,
  /quindi\.dev\./,
  /demo[ _-]?partner/i,
  /test logins?/i,
  /createFake[A-Z]/,
];

/** A module of this repository, outside node_modules, in a directory that must not ship. */
const DEV_MODULE_PATTERN =
  /^(?!.*node_modules)(.*\/)?(dev|test|bench)\/|^(?!.*node_modules).*\.test\./;

/** Returns one line for each sign of development code in the build output under `directory`. */
export async function findDevArtifacts(directory: string): Promise<string[]> {
  const fileNames = await readdir(directory, { recursive: true });
  const codeFileNames = fileNames.filter((fileName) => /\.(hbc|js|map)$/.test(fileName));
  if (codeFileNames.length === 0) return [`${directory} contains no .hbc or .js file to check`];

  const findings = await Promise.all(
    codeFileNames.map(async (fileName) => {
      const content = await readFile(path.join(directory, fileName), 'latin1');
      const problems = fileName.endsWith('.map')
        ? findDevModules((JSON.parse(content) as { sources: string[] }).sources)
        : [...findDevModules([fileName.replaceAll(path.sep, '/')]), ...findDevMarkers(content)];
      return problems.map((problem) => `${path.join(directory, fileName)}: ${problem}`);
    }),
  );
  return findings.flat();
}

function findDevModules(modulePaths: string[]): string[] {
  return modulePaths
    .filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `includes the module ${modulePath}`);
}

function findDevMarkers(content: string): string[] {
  return DEV_MARKERS.filter((marker) => marker.test(content)).map((marker) => `matches ${marker}`);
}
