import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findDevArtifacts } from './releaseScan';

async function scanFiles(files: Record<string, string>): Promise<string[]> {
  const directory = await mkdtemp(path.join(tmpdir(), 'quindi-release-'));
  for (const [fileName, content] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(directory, fileName)), { recursive: true });
    await writeFile(path.join(directory, fileName), content);
  }
  return findDevArtifacts(directory).finally(() => rm(directory, { recursive: true }));
}

const createSourceMap = (...sources: string[]) => JSON.stringify({ sources });

it('accepts a build of production modules and packages', async () => {
  const findings = await scanFiles({
    'index.hbc': '/auth/email/verify',
    'index.hbc.map': createSourceMap('/src/App.tsx', '/node_modules/expo/src/dev/menu.ts'),
  });
  expect(findings).toEqual([]);
});

it.each([
  ['a /dev route in bytecode', { 'index.hbc': '\0\0/dev/sign-in\0' }],
  ['the demo partner', { 'src/main.js': 'startDemoPartner();' }],
  ['a module from dev/', { 'index.hbc.map': createSourceMap('/dev/fakes/tokenStore.ts') }],
  ['a compiled dev directory', { 'dev/main.js': '' }],
  ['an empty output directory', {}],
])('reports %s', async (_, files) => {
  expect(await scanFiles(files)).toHaveLength(1);
});
