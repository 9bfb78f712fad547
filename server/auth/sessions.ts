import { randomBytes, randomUUID } from 'node:crypto';
import type { Session, User } from '@troyline/domain/api/accounts';
import { createUnauthorizedError } from '@troyline/domain/api/errors';
import { MS_PER_DAY } from '@troyline/domain/days';
import { SignJWT, jwtVerify } from 'jose';
import type { ExpressionBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { RouteContext } from '../http/server';
import { computeKeyedHash } from './keyedHash';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const REFRESH_TOKEN_LIFETIME_MS = 90 * MS_PER_DAY;

export function createSessions({
  db,
  clock,
  settings,
}: Pick<RouteContext, 'db' | 'clock' | 'settings'>) {
  const signingKey = new TextEncoder().encode(settings.AUTH_SECRET);
  const hashToken = (token: string) =>
    computeKeyedHash(settings.AUTH_SECRET, 'refresh-token', token);
  const getExpiry = (lifetimeMs: number) => new Date(clock.now().getTime() + lifetimeMs);

  function matchRefreshToken(refreshToken: string) {
    const tokenHash = hashToken(refreshToken);
    return (expression: ExpressionBuilder<Tables, 'sessions'>) =>
      expression.or({ refreshTokenHash: tokenHash, previousTokenHash: tokenHash });
  }

  function signAccessToken(sessionId: string, authSubject: string): Promise<string> {
    return new SignJWT({ sid: sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(authSubject)
      .setExpirationTime(getExpiry(ACCESS_TOKEN_LIFETIME_MS))
      .sign(signingKey);
  }

  function requireSessionUser(sessionId: string) {
    return db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('sessions.id', '=', sessionId)
      .executeTakeFirstOrThrow(createUnauthorizedError);
  }

  return {
    async startSession(user: User & { authSubject: string }): Promise<Session> {
      const id = randomUUID();
      const refreshToken = randomBytes(32).toString('base64url');
      const expiresAt = getExpiry(REFRESH_TOKEN_LIFETIME_MS);
      await db
        .insertInto('sessions')
        .values({ id, userId: user.id, refreshTokenHash: hashToken(refreshToken), expiresAt })
        .execute();
      return { accessToken: await signAccessToken(id, user.authSubject), refreshToken, user };
    },

    /**
     * The next refresh token is derived from the presented one, which stays valid until its
     * successor is used. A retry after a lost reply therefore gets the same successor again.
     */
    async rotateTokens(presentedToken: string): Promise<Session> {
      const refreshToken = computeKeyedHash(
        settings.AUTH_SECRET,
        'next-refresh-token',
        presentedToken,
      );
      const { id } = await db
        .updateTable('sessions')
        .set({
          previousTokenHash: hashToken(presentedToken),
          refreshTokenHash: hashToken(refreshToken),
          expiresAt: getExpiry(REFRESH_TOKEN_LIFETIME_MS),
        })
        .where(matchRefreshToken(presentedToken))
        .where('expiresAt', '>', clock.now().toISOString())
        .returning('id')
        .executeTakeFirstOrThrow(createUnauthorizedError);
      const user = await requireSessionUser(id);
      return { accessToken: await signAccessToken(id, user.authSubject), refreshToken, user };
    },

    async endSession(refreshToken: string): Promise<void> {
      await db.deleteFrom('sessions').where(matchRefreshToken(refreshToken)).execute();
    },

    /** Reads the session row, so that signing out or deleting the account ends a token at once. */
    async authenticateToken(accessToken: string): Promise<User> {
      const { payload } = await jwtVerify<{ sid: string }>(accessToken, signingKey, {
        algorithms: ['HS256'],
        currentDate: clock.now(),
      }).catch(() => {
        throw createUnauthorizedError();
      });
      return requireSessionUser(payload.sid);
    },
  };
}
