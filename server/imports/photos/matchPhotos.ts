import { idSchema } from '@troyline/domain/api/fields';
import { toSearchKey } from '@troyline/domain/search/keys';
import { sql } from 'kysely';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../database/connect';

const PHOTO_EXTENSION = /^\.(jpe?g|png|webp)$/i;
const NUMBERED_NAME = /^(.+?)(?:_(\d{1,2})| ?\((\d{1,2})\))$/;

export interface MatchedPhoto {
  fileName: string;
  catalystId: string;
  /** 2 for `1K0 178 EA_2.jpg`. */
  sequenceNumber: number;
}

/** The catalysts whose id or code is `name`, else those that have it as an alias. */
async function findCatalystIds(db: Database, name: string): Promise<string[]> {
  const key = toSearchKey(name);
  const { rows } = await sql<{ id: string; code: string }>`
    select id, code from catalysts
    where removed_at is null and id in (
      select catalyst_id from search_keys where key = ${key}
      union all select ${idSchema.safeParse(name).data ?? null}::uuid
    )
    order by id`.execute(db);
  const codeMatches = rows.filter(({ code }) => toSearchKey(code) === key);
  return (codeMatches.length > 0 ? codeMatches : rows).map(({ id }) => id);
}

/** `GM_25` is either the code GM 25 or photo 25 of the code GM, so both readings are matched. */
async function matchName(db: Database, name: string) {
  const wholeNameIds = await findCatalystIds(db, name);
  const [, code, suffixNumber, bracketedNumber] = NUMBERED_NAME.exec(name) ?? [];
  const numberedIds = code === undefined ? [] : await findCatalystIds(db, code);
  return {
    ids: union(wholeNameIds, numberedIds),
    sequenceNumber: numberedIds.length > 0 ? Number(suffixNumber ?? bracketedNumber) : 0,
  };
}

/** Pairs the files in `directory` with catalysts, in gallery order, and explains the others. */
export async function matchPhotos(
  db: Database,
  directory: string,
): Promise<{ photos: MatchedPhoto[]; notes: string[] }> {
  const fileNames = (await readdir(directory)).filter((name) => !name.startsWith('.')).sort();
  const photos: MatchedPhoto[] = [];
  const notes: string[] = [];

  for (const fileName of fileNames) {
    const { name, ext } = path.parse(fileName);
    if (!PHOTO_EXTENSION.test(ext)) {
      notes.push(`Unmatched: "${fileName}" is not a .jpg, .png or .webp file`);
      continue;
    }
    const { ids, sequenceNumber } = await matchName(db, name);
    const [catalystId] = ids;
    if (catalystId === undefined) {
      notes.push(`Unmatched: "${fileName}" is not named after any catalyst`);
    } else if (ids.length > 1) {
      notes.push(
        `Unmatched: "${fileName}" is ambiguous: it fits ${ids.length} catalysts; name it after one id: ${ids.join(', ')}`,
      );
    } else {
      photos.push({ fileName, catalystId, sequenceNumber });
    }
  }
  return { photos: sortBy(photos, 'sequenceNumber'), notes };
}
