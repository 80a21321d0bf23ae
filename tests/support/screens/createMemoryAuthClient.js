function createAuthError(code) {
  return Object.assign(new Error(`Firebase: Error (${code}).`), { code });
}

/**
 * An `authClient` for screen tests. It starts signed in as `user`, if given, and accepts `logins`,
 * each `{ uid, email, password }`. The role comes from the test's `staffUsers/{uid}` document.
 */
export function createMemoryAuthClient({ user = null, logins = [] } = {}) {
  const listeners = new Set();
  let currentUser = user && { uid: user.uid, email: user.email };

  function setUser(nextUser) {
    currentUser = nextUser;
    listeners.forEach((listener) => listener(currentUser));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentUser);
      return () => listeners.delete(listener);
    },
    signIn: jest.fn(async (email, password) => {
      const login = logins.find((item) => item.email === email && item.password === password);
      if (!login) throw createAuthError('auth/invalid-credential');
      setUser({ uid: login.uid, email });
    }),
    signOut: jest.fn(async () => setUser(null)),
    sendPasswordReset: jest.fn(async () => undefined),
    refreshRoleClaim: jest.fn(async () => undefined),
  };
}
