import fc from 'fast-check';

export const toTimestamp = (second) => new Date(second * 1000).toISOString();

/** So few instants that ties are common. */
const editTimeArbitrary = fc.integer({ min: 1, max: 8 }).map(toTimestamp);

/** Some `edits`, and `deliveries`: the same edits in another order, some of them twice. */
export function createDeliveryArbitrary(editArbitrary) {
  return fc.array(editArbitrary, { minLength: 1 }).chain((edits) =>
    fc
      .subarray(edits)
      .map((repeats) => [...edits, ...repeats])
      .chain((deliveries) => fc.shuffledSubarray(deliveries, { minLength: deliveries.length }))
      .map((deliveries) => ({ edits, deliveries })),
  );
}

export function createItemEditArbitrary({ itemId, catalystId }) {
  const quantity = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.constantFrom(9998, 9999));
  const markdownPct = fc.constantFrom('0', '5', '12.5', '30');
  const fieldsByType = [
    ['addUnit', { additionId: fc.uuid() }],
    ['addUnit', { additionId: fc.uuid(), shownMarkdownPct: markdownPct }],
    ['putItem', { quantity }],
    ['putItem', { quantity, shownMarkdownPct: markdownPct }],
    ['putItem', { quantity, markdownPct }],
    ['setMarkdown', { markdownPct }],
    ['deleteItem', {}],
  ];
  return fc.oneof(
    ...fieldsByType.map(([type, fields]) =>
      fc.record({ ...fields, updatedAt: editTimeArbitrary }).map((values) => ({
        type,
        ...(type === 'setMarkdown' ? { itemIds: [itemId] } : { itemId, catalystId }),
        ...values,
      })),
    ),
  );
}

export const listEditArbitrary = fc.record({
  type: fc.constantFrom('renameList', 'deleteList'),
  title: fc.constantFrom('Yard June', 'Yard July'),
  updatedAt: editTimeArbitrary,
});
