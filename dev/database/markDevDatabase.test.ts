import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/support/serverTest';
import { fillSampleData } from '../sample/fillSampleData';
import { markDevDatabase } from './markDevDatabase';

test('a database with users is refused, with the command that adopts it', async ({ db, seed }) => {
  await seed.addUser();
  await expect(markDevDatabase(db)).rejects.toThrow('npm run dev -- --adopt');
});

test('a database without a users table is accepted', async ({ db }) => {
  await sql`drop table users cascade`.execute(db);
  await expect(markDevDatabase(db)).resolves.toBeUndefined();
});

test('a marked database is accepted after users have signed in', async ({ db, seed }) => {
  await markDevDatabase(db);
  await seed.addUser();
  await expect(markDevDatabase(db)).resolves.toBeUndefined();
});

test('a sample database is accepted although it has users', async ({ db, clock }) => {
  await fillSampleData(db, clock.now());
  await expect(markDevDatabase(db)).resolves.toBeUndefined();
});

test('an adopted database is accepted from then on', async ({ db, seed }) => {
  await seed.addUser();
  await markDevDatabase(db, { adopt: true });
  await expect(markDevDatabase(db)).resolves.toBeUndefined();
});
