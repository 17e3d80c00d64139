import { useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';

/** @typedef {import('./schema').components['schemas']['TokenPair']} TokenPair */

/** @type {?(TokenPair & {id: string})} `id` identifies one sign-in on this phone. */
let session = null;
let storage = null;
const listeners = new Set();

function setSession(nextSession) {
  session = nextSession;
  listeners.forEach(listener => listener());
}

function subscribeToSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSession() {
  return session;
}

export function useSessionId() {
  return useSyncExternalStore(subscribeToSession, () => session?.id ?? null);
}

export async function restoreSession(secureStorage) {
  storage = secureStorage;
  setSession(JSON.parse(await storage.load()));
}

/** @param {TokenPair} tokens Starts a session, or renews the one whose id is `id`. */
export async function saveSession(tokens, id = createUuid()) {
  const nextSession = { ...tokens, id };
  await storage.save(JSON.stringify(nextSession));
  setSession(nextSession);
}

export async function clearSession() {
  setSession(null);
  await storage.clear();
}
