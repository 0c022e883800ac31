import { databaseName } from '../../../dev/server/database';
import { createScratch } from '../../../dev/server/scratch';
import { migrate } from '../../src/database/migrate';

/** Migrates once; each test file then copies this database. */
export default async function setUp(project) {
  const template = await createScratch();
  await migrate(template.databaseUrl).catch(async (error) => {
    await template.remove();
    throw error;
  });
  project.provide('templateDatabase', databaseName(template.databaseUrl));
  return template.remove;
}
