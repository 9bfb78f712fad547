/** Why what is on the screen has not been confirmed by the server. */
export type OutdatedReason = 'offline' | 'serverError' | 'slow';

export const OUTDATED_TEXTS: Record<OutdatedReason, string> = {
  offline: 'Waiting for a connection.',
  serverError: 'Troyline is having trouble.',
  slow: 'The connection is slow.',
};

/** Something that the server holds. What the phone has of it is shown whatever the request does. */
export interface Resource<Value> {
  /** `undefined` until the phone has it. */
  value: Value | undefined;
  error: Error | null;
  outdatedReason: OutdatedReason | null;
  refresh: () => Promise<unknown>;
}
