import { generateFakeId } from '../../../dev/mobile/fakes/generateId';
import { createTestSqlite } from '../../test/createTestSqlite';
import { migrationScripts } from './migrations.generated';
import { getDatabaseFileName, openDatabase } from './openDatabase';
import { readSyncState } from './readSyncState';
import { classes } from './tables/planner.tables';

/** Migrates a file that has only migration 0000 and the rows of `insertScript`. */
async function upgradeInitialDatabase(insertScript: string) {
  const sqlite = createTestSqlite();
  const connection = await sqlite.openDatabase(getDatabaseFileName('account'));
  await connection.executeScript(
    `${migrationScripts[0]}; PRAGMA user_version = 1; ${insertScript}`,
  );
  return openDatabase({ sqlite, generateId: generateFakeId }, 'account');
}

describe('migration 0001', () => {
  it('keeps a class, with a null createdOn', async () => {
    const { orm } = await upgradeInitialDatabase(`
      INSERT INTO classes (id, subjectId, semesterId, weekdays, startTime, endTime, room, rotation)
      VALUES ('class', 'subject', 'semester', '[3]', '10:00', '11:00', 'Lab 2', 'all')`);

    expect(await orm.select().from(classes)).toMatchObject([{ room: 'Lab 2', createdOn: null }]);
  });

  it('resets the cursor of every scope', async () => {
    const { orm } = await upgradeInitialDatabase(`
      INSERT INTO syncState (deviceId, accountId, cursors, clockOffsetMs, lastTimestamp, lastServerTimestamp)
      VALUES ('device', 'account', '{"account":12,"house":7}', 0, '', '')`);

    expect((await readSyncState(orm)).cursors).toEqual({ account: 0, house: 0 });
  });
});
