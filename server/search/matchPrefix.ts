const LAST_CHARACTER = 'chr(1114111)';

/** A prefix test as a range, which uses an index even in a generic plan; `like` does not. */
export function matchPrefix(column: string, prefixExpression: string): string {
  return `${column} >= ${prefixExpression} and ${column} < ${prefixExpression} || ${LAST_CHARACTER}`;
}
