import { addUser, getProfile, issueToken, type FakeStore } from './fakeStore';
import { FakeProblem, type Routes } from './routes';

export function createAccountRoutes(store: FakeStore): Routes {
  let sentCodeCount = 0;

  function revokeTokens(userId: string): void {
    for (const [token, ownerId] of store.userIdsByToken) {
      if (ownerId === userId) store.userIdsByToken.delete(token);
    }
  }

  return {
    requestCode({ body }) {
      sentCodeCount += 1;
      store.signInCodesByEmail.set(body.email, String(48_212 + sentCodeCount).padStart(6, '0'));
    },
    createToken({ body: { email, code, timezone } }) {
      const expectedCode = store.signInCodesByEmail.get(email);
      if (expectedCode === undefined) throw new FakeProblem('codeExpired');
      if (code !== expectedCode) throw new FakeProblem('codeIncorrect');
      store.signInCodesByEmail.delete(email);
      const user =
        store.users.find((candidate) => candidate.email === email) ??
        addUser(store, { email, displayName: 'New member', hasDisplayName: false });
      user.timezone = timezone;
      return { token: issueToken(store, user.id), profile: getProfile(store, user) };
    },
    deleteToken: ({ user }) => revokeTokens(user.id),
    getProfile: ({ user }) => getProfile(store, user),
    updateProfile({ user, body }) {
      Object.assign(user, body);
      user.hasDisplayName ||= body.displayName !== undefined;
      return getProfile(store, user);
    },
    deleteAccount({ user }) {
      revokeTokens(user.id);
      store.users = store.users.filter(({ id }) => id !== user.id);
    },
  };
}
