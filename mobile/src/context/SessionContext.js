import { isManagerRole } from '@lingban/domain/accounts/roles';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { markRecordDeleted } from '../services/deletedRecords';
import { createHttpClient } from '../services/httpClient';
import { useConnection } from './ConnectionContext';
import { useDevice } from './DeviceContext';

export const SESSION_STORAGE_KEY = 'lingban.session';

const SessionContext = createContext(null);

/** The session is undefined until it is read from storage, and null when the user is signed out. */
function useStoredSession() {
  const { files, storage } = useDevice();
  const queryClient = useQueryClient();
  const [session, setSession] = useState();

  useEffect(() => {
    storage
      .getItem(SESSION_STORAGE_KEY)
      .then(JSON.parse)
      .then(setSession, () => setSession(null));
  }, [storage]);

  useEffect(() => {
    if (session) {
      storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    } else if (session === null) {
      storage.removeItem(SESSION_STORAGE_KEY);
      queryClient.clear();
      files.clearDownloads();
    }
  }, [files, queryClient, session, storage]);

  return [session, setSession];
}

export function SessionProvider({ children }) {
  const { config } = useDevice();
  const { setServerReachable } = useConnection();
  const { language } = useTranslation().i18n;
  const queryClient = useQueryClient();
  const [session, setSession] = useStoredSession();
  const token = session?.token;

  // A response to an earlier token must not change the session that replaced it.
  const replaceOwnSession = useCallback(
    nextSession => setSession(current => (token && current?.token === token ? nextSession : current)),
    [setSession, token],
  );

  const httpClient = useMemo(
    () =>
      createHttpClient({
        baseUrl: config.apiBaseUrl,
        token,
        language,
        onReachabilityChange: setServerReachable,
        onUnauthenticated: () => replaceOwnSession(null),
        onRecordDeleted: recordPath => markRecordDeleted(queryClient, recordPath),
      }),
    [config, language, queryClient, replaceOwnSession, setServerReachable, token],
  );

  // The role or the employee link can change while the app is signed in.
  const { data: sessionDetails } = useQuery({
    queryKey: ['session', token],
    queryFn: () => httpClient.get('/auth/session'),
    enabled: Boolean(token),
  });
  useEffect(() => {
    if (sessionDetails) {
      replaceOwnSession({ ...sessionDetails, token });
    }
  }, [replaceOwnSession, sessionDetails, token]);

  const value = useMemo(() => {
    function signOut() {
      // Without a connection the token is only deleted here, and expires on the server.
      httpClient.delete('/auth/session').catch(() => {});
      setSession(null);
    }
    const user = session?.user;
    return {
      session,
      user,
      isAdmin: user?.role === 'admin' && !user.hasLeft,
      isManager: isManagerRole(user?.role) && !user.hasLeft,
      isStaff: Boolean(user?.employeeId) && !user.hasLeft,
      company: session?.company,
      httpClient,
      startSession: setSession,
      signOut,
    };
  }, [httpClient, session, setSession]);

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}

/**
 * `user` is `{ id, companyId, phone, name, role, employeeId, hasLeft }`. `isAdmin`, `isManager` (Admin or HR) and
 * `isStaff` (linked to an employee) are false once the user has left.
 */
export function useSession() {
  return useContext(SessionContext);
}
