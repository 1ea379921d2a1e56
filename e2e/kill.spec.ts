import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DatabaseSync } from 'node:sqlite';
import { expectItems } from './support/board';
import { tapConnection } from './support/connection';
import { control } from './support/control';
import { count, inspectDatabase, isHalfWritten, valueOf } from './support/database';
import { paragraph, SCENARIOS, SENTENCE, times } from './support/killScenarios';
import { backupText, pickBackup, seed, stallReadingAfterFirstChunk } from './support/seed';
import { expect, test } from './support/test';

const names = Object.keys(SCENARIOS);
const SEED = process.env.TEST_SEED ?? '7';
const moments = times(
  Number(process.env.KILL_RUNS ?? names.length),
  (run) => createHash('sha256').update(`${SEED}/${run}`).digest().readUInt16BE() / 0xffff,
);

moments.forEach((moment, run) => {
  const name = names[run % names.length];
  const scenario = SCENARIOS[name];
  const afterMs = Math.round(moment * scenario.windowMs);

  test(`kill ${run + 1}: ${afterMs} ms into ${name}, nothing is lost, damaged or half applied`, async ({ device }) => {
    const page = await device.launch('about:blank');
    const connection = await tapConnection(page);
    await seed(page, scenario.seed, scenario.route);
    const work = await scenario.prepare(page);
    let [done, due, isKilled] = [0, 0, false];
    const working = work(() => done++).catch((error) => {
      if (!isKilled) throw error;
    });
    await sleep(afterMs);
    if (scenario.writeWithinMs) {
      // The work goes on meanwhile, so the kill still falls among edits.
      await expect.poll(() => (due = done), { intervals: [20] }).toBeGreaterThan(0);
      await connection.allowWrite(scenario.writeWithinMs);
    }
    isKilled = true;
    await device.kill();
    await working;

    const soundEdits = (db: DatabaseSync) => {
      expect(valueOf(db, 'PRAGMA integrity_check')).toBe('ok');
      expect(valueOf(db, 'PRAGMA foreign_key_check')).toBeUndefined();
      return scenario.countEdits(db);
    };
    const edits = inspectDatabase(device, soundEdits);
    expect(edits, 'edits on disk').toBeGreaterThanOrEqual(due);

    // The app's own SQLite must come to the same state from the same files.
    if (scenario.itemsAfter) await expectItems(await device.launch(scenario.route), scenario.itemsAfter(edits));
    else await (await device.launch()).getByRole('tab', { name: 'Boards' }).waitFor();
    await device.quit();
    expect(inspectDatabase(device, soundEdits)).toBe(edits);
  });
});

// A random moment seldom falls inside a commit. A restore larger than SQLite's cache writes to the file as it goes.
test('a kill while the database file is half written is rolled back at the next launch', async ({ device }) => {
  const page = await device.launch('about:blank');
  const connection = await tapConnection(page);
  await seed(page, { notes: [{ id: 'mine', title: 'Mine' }] }, '/settings');
  await control(page, 'Restore from a file').waitFor();
  await connection.exec('PRAGMA cache_size = 10');
  await stallReadingAfterFirstChunk(page);
  await pickBackup(page, backupText({ notes: times(1500, () => ({ body: [paragraph(SENTENCE.repeat(6))] })) }));
  await expect.poll(() => isHalfWritten(device), { intervals: [50] }).toBe(true);
  await device.kill();
  expect(isHalfWritten(device)).toBe(true);

  await expect(control(await device.launch(), /^Mine/)).toBeVisible();
  await device.quit();
  expect(isHalfWritten(device)).toBe(false);
  expect(inspectDatabase(device, (db) => [valueOf(db, 'PRAGMA integrity_check'), count(db, 'notes')])).toEqual([
    'ok',
    1,
  ]);
});
