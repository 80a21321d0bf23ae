import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';

import { ROLES } from '@domain/enums';
import { usePreference } from '@src/data/preferences';
import { useStaffUser } from '@src/data/staffUsers';
import { UploadQueueProvider } from '@src/data/uploadQueue/UploadQueueProvider';
import { useServices } from '@src/services/ServicesProvider';

const SessionContext = createContext(null);

/**
 * The last known account and role. At start-up Firebase Auth reports no user until its own request
 * has answered or timed out, and the role needs Firestore, so scoring without signal relies on this.
 */
const SAVED_SESSION_PREFERENCE = {
  storageKey: 'session:v1',
  schema: z
    .object({ uid: z.string(), email: z.string(), role: z.enum(ROLES).nullable() })
    .nullable(),
  defaultValue: null,
};

/** Returns `{ uid, email }`, null when signed out, or undefined before Firebase Auth reports. */
function useAuthUser(authClient) {
  const [authUser, setAuthUser] = useState(undefined);
  useEffect(() => authClient.subscribe(setAuthUser), [authClient]);
  return authUser;
}

/** Returns the role, null for an account without one, or undefined while that is unknown. */
function getRole(uid, staffUser, savedSession) {
  if (staffUser !== undefined) return staffUser?.role ?? null;
  return savedSession && savedSession.uid === uid ? savedSession.role : undefined;
}

function getStatus({ authUser, uid, role, roleStatus }) {
  if (!uid) return authUser === null ? 'signedOut' : 'loading';
  return role === undefined && roleStatus === 'loading' ? 'loading' : 'signedIn';
}

/** Provides the session, and runs the upload queue of its account. */
export function SessionProvider({ children }) {
  const { authClient, crashReporter } = useServices();
  const authUser = useAuthUser(authClient);
  const { value: savedSession, update: updateSavedSession } =
    usePreference(SAVED_SESSION_PREFERENCE);
  const { uid = null, email } = (authUser === undefined ? savedSession : authUser) ?? {};
  const roleQuery = useStaffUser(uid);
  const role = getRole(uid, roleQuery.data, savedSession);
  const status = getStatus({ authUser, uid, role, roleStatus: roleQuery.status });

  const isSignedOut = status === 'signedOut';
  useEffect(() => {
    if (!isSignedOut && role === undefined) return;
    updateSavedSession(() => (isSignedOut ? null : { uid, email, role })).catch((error) =>
      crashReporter.notify(error),
    );
  }, [isSignedOut, uid, email, role, updateSavedSession, crashReporter]);

  // The rules need the token's claim to agree with the document. This runs again on reconnection.
  const isRoleCurrent = Boolean(authUser) && roleQuery.isCurrent;
  useEffect(() => {
    if (!isRoleCurrent) return;
    authClient.refreshRoleClaim(role).catch((error) => {
      // Auth's own errors mean a lost connection or an ended session, which the app already shows.
      if (!error.code?.startsWith('auth/')) crashReporter.notify(error);
    });
  }, [isRoleCurrent, role, authClient, crashReporter]);

  const session = useMemo(
    () => ({
      status,
      user: uid && { uid, email },
      role: role ?? null,
      isRoleKnown: role !== undefined,
    }),
    [status, uid, email, role],
  );

  return (
    <SessionContext value={session}>
      <UploadQueueProvider uid={uid} email={email}>
        {children}
      </UploadQueueProvider>
    </SessionContext>
  );
}

/**
 * Returns `{ status: 'loading' | 'signedOut' | 'signedIn', user, role, isRoleKnown }`.
 * `isRoleKnown` is false if the connection was lost between sign-in and the first read of the role.
 */
export function useSession() {
  return useContext(SessionContext);
}
