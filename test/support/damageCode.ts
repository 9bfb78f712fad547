import { LOOK_ALIKES, isSearchable, toCodeGroups } from '@troyline/domain/search/keys';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';
const CONFUSED_FROM = LOOK_ALIKES.from + LOOK_ALIKES.to;
const CONFUSED_TO = LOOK_ALIKES.to + LOOK_ALIKES.from;

/** Misreads one look-alike character, and each of the others with a chance of one in three. */
function confuseLookAlikes(groups, random) {
  const characters = [...groups.join('')];
  const indexes = [...characters.keys()].filter((index) =>
    CONFUSED_FROM.includes(characters[index]),
  );
  if (indexes.length === 0) return null;
  const certainIndex = random.pickItem(indexes);
  for (const index of indexes) {
    if (index === certainIndex || random.nextFraction() < 1 / 3) {
      characters[index] = CONFUSED_TO[CONFUSED_FROM.indexOf(characters[index])];
    }
  }
  return characters.join('');
}

function makeTypo(groups, random) {
  const key = groups.join('');
  const index = random.nextInteger(0, key.length - 1);
  const [head, character, tail] = [key.slice(0, index), key[index], key.slice(index + 1)];
  const typo = random.pickItem([
    head + random.pickItem(ALPHABET) + tail,
    head + tail,
    head + character + random.pickItem(ALPHABET) + tail,
    head + tail.slice(0, 1) + character + tail.slice(1),
  ]);
  return typo === key ? null : typo;
}

/** Drops any one group of a code that has at least three. */
function dropGroup(groups, random) {
  if (groups.length < 3) return null;
  return groups.toSpliced(random.nextInteger(0, groups.length - 1), 1).join(' ');
}

export const DAMAGE_KINDS = {
  'look-alikes': confuseLookAlikes,
  'one typo': makeTypo,
  'a dropped group': dropGroup,
};

/**
 * Damaged queries, each with the id that it should find. Without a `kind`, each is of any kind
 * that its code can suffer.
 */
export function generateDamagedQueries(catalysts, { kind, count, random }) {
  const damageFunctions = kind ? [DAMAGE_KINDS[kind]] : Object.values(DAMAGE_KINDS);
  const queries = [];
  while (queries.length < count) {
    const { id, code } = random.pickItem(catalysts);
    const q = random.pickItem(damageFunctions)(toCodeGroups(code), random);
    if (q && isSearchable(q)) queries.push({ id, code, q });
  }
  return queries;
}
