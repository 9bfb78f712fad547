import { randomInt, randomUUID } from 'node:crypto';
import { ApiError, createUnauthorizedError } from '@troyline/domain/api/errors';
import remove from 'lodash/remove.js';

export function createAccountHandlers({
  clock,
  users,
  sessions,
  lists,
  buyers,
  requests,
  codesByPhone,
}) {
  function startSession(user) {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), user };
    sessions.push(session);
    return session;
  }

  function createUser(phone) {
    const user = {
      id: randomUUID(),
      phone,
      regionCode: 'default',
      currency: 'USD',
      createdAt: clock.now().toISOString(),
    };
    users.push(user);
    return user;
  }

  return {
    'POST /auth/sms/request'({ body }) {
      codesByPhone.set(body.phone, String(randomInt(100_000, 1_000_000)));
      return body;
    },

    'POST /auth/sms/verify'({ body: { phone, code } }) {
      if (codesByPhone.get(phone) !== code)
        throw new ApiError(400, { code: 'wrong_code', message: 'Wrong code.' });
      codesByPhone.delete(phone);
      return startSession(users.find((user) => user.phone === phone) ?? createUser(phone));
    },

    'POST /auth/refresh'({ body }) {
      const [session] = remove(sessions, body);
      if (!session) throw createUnauthorizedError();
      return startSession(session.user);
    },

    'POST /auth/logout': ({ body }) => void remove(sessions, body),
    'GET /operator': () => ({ email: 'operator@troyline.example' }),
    'GET /me': ({ user }) => user,
    'PATCH /me': ({ user, body }) => Object.assign(user, body),

    'DELETE /me'({ user }) {
      remove(users, { id: user.id });
      remove(sessions, { user });
      remove(lists, { ownerId: user.id });
      remove(buyers, { ownerId: user.id });
      remove(requests, ({ senderId, recipientId }) => [senderId, recipientId].includes(user.id));
    },
  };
}
