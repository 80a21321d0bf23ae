import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** The `authClient` service. Without a signed-in user it sends no request. */
export function createAuthClient(auth) {
  return {
    /** Calls `listener` with `{ uid, email }` or null. Returns a function that unsubscribes. */
    subscribe(listener) {
      return onAuthStateChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email }),
      );
    },

    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password);
    },

    signOut() {
      return signOut(auth);
    },

    sendPasswordReset(email) {
      return sendPasswordResetEmail(auth, email);
    },

    /** Fetches a new token unless the current one already claims `role`, which can be null. */
    async refreshRoleClaim(role) {
      const user = auth.currentUser;
      if (!user) return;
      const { claims } = await user.getIdTokenResult();
      if ((claims.role ?? null) !== role) await user.getIdToken(true);
    },
  };
}
