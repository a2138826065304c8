import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/databases.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const database = await createTemporaryDatabase();
  project.provide('templateDatabaseName', database.name);
  return () => database.drop();
}
