import { randomLcg, randomNormal } from 'd3-random';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const nextFraction = randomLcg(seed);
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  function pickItem<Item>(items: ArrayLike<Item>): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('pickItem: items is empty');
    return item;
  }

  return {
    nextFraction,
    nextInteger,
    nextNormal: randomNormal.source(nextFraction)(),
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickItem('0123456789abcdef')),
    pickItem,
  };
}
