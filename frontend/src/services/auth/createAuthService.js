import { fetchDriver, fetchDriverState, postPasswordChange } from '../api/accountApi.js';
import { postLogin, postPasswordReset, postPasswordResetConfirmation } from '../api/authApi.js';
import { shareConcurrentCalls } from '../core/concurrency.js';
import { logUnexpectedError } from '../core/errors.js';
import { createStore } from '../core/store.js';
import { STORAGE_KEYS } from '../storage/storageKeys.js';

/**
 * Sign-in and sign-out. AsyncStorage, not the secure store, records who is signed in: the secure store
 * can be unreadable for a moment, and on iOS it outlives an uninstall.
 */
export function createAuthService({
  storage,
  tokenStore,
  httpClient,
  sessionClient,
  sessionData,
  tracking,
  shifts,
  queueRetention,
}) {
  const store = createStore({ status: 'loading', signOutReason: null });
  let signedInDriverId = null;
  let lastSignOut = Promise.resolve();

  function markSignedIn(driverId) {
    signedInDriverId = driverId;
    store.setSnapshot({ status: 'signedIn', signOutReason: null });
  }

  async function areTokensMissing(driverId) {
    try {
      return (await tokenStore.readTokens())?.driverId !== driverId;
    } catch {
      // A read error says nothing about the tokens. The next request reads them again.
      return false;
    }
  }

  /** Each step runs even when an earlier one could not write to storage. */
  async function clearSession(signOutReason) {
    await tokenStore.clearTokens().catch(logUnexpectedError);
    await storage.writeValue(STORAGE_KEYS.auth, { driverId: null, signOutReason }).catch(logUnexpectedError);
    store.setSnapshot({ status: 'signedOut', signOutReason });
    await sessionData.clearData();
  }

  async function restoreSession() {
    const { driverId = null, signOutReason = null } = (await storage.readValue(STORAGE_KEYS.auth)) ?? {};
    // A sign-out that met storage errors may have removed only the tokens or only the session's data.
    if (driverId === null || (await areTokensMissing(driverId)) || !(await sessionData.isStored())) {
      lastSignOut = clearSession(driverId === null ? signOutReason : 'expired');
      await lastSignOut;
      return;
    }
    sessionClient.openSession(driverId);
    await sessionData.loadData(driverId);
    markSignedIn(driverId);
  }

  /** @param {null | 'inactive' | 'expired'} signOutReason */
  function endSession(signOutReason) {
    if (signedInDriverId === null) return lastSignOut;
    const driverId = signedInDriverId;
    signedInDriverId = null;
    sessionClient.closeSession();
    lastSignOut = tracking.stopTrackingBefore(async () => {
      await shifts.endUnconfirmedShift().catch(logUnexpectedError);
      if (signOutReason === 'inactive')
        await queueRetention.startRetention(driverId).catch(logUnexpectedError);
      await clearSession(signOutReason);
    });
    return lastSignOut;
  }

  async function signIn({ username, password }) {
    await lastSignOut;
    const tokens = await postLogin(httpClient, { username: username.trim(), password });
    const { driverId } = tokens;
    try {
      await tokenStore.saveTokens(tokens);
      sessionClient.openSession(driverId);
      const [driver, driverState] = await Promise.all([
        fetchDriver(sessionClient),
        fetchDriverState(sessionClient),
      ]);
      await queueRetention.cancelRetention(driverId);
      await sessionData.initializeData(driver, driverState);
      await storage.writeValue(STORAGE_KEYS.auth, { driverId, signOutReason: null });
    } catch (error) {
      sessionClient.closeSession();
      await clearSession(null);
      throw error;
    }
    markSignedIn(driverId);
  }

  function signOut() {
    // Not awaited, so that signing out works without a network.
    sessionClient.revokeSession().catch(logUnexpectedError);
    return endSession(null);
  }

  return {
    store,
    isSignedIn: () => signedInDriverId !== null,
    restoreSession,
    endSession,
    signIn: shareConcurrentCalls(signIn),
    signOut,
    changePassword: ({ currentPassword, newPassword }) =>
      postPasswordChange(sessionClient, { currentPassword, newPassword }),
    requestPasswordReset: ({ username }) => postPasswordReset(httpClient, { username: username.trim() }),
    confirmPasswordReset: ({ username, code, newPassword }) =>
      postPasswordResetConfirmation(httpClient, {
        username: username.trim(),
        code: code.replace(/\s/g, ''),
        newPassword,
      }),
  };
}
