import { signOut } from '../../src/api/auth';
import { apiClient } from '../../src/api/client';
import { getSession, saveSession } from '../../src/api/session';
import { urls } from './urls';

const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 50;
const CODE_PATTERN = /\d{6}/;

async function listCodeEmails(address) {
  const emails = await (await fetch(`${urls.inbox}/api/email`)).json();
  return emails.filter(
    ({ to, subject }) =>
      to[0].address === address && CODE_PATTERN.test(subject),
  );
}

async function waitForNewCode(address, knownIds) {
  for (let count = 0; count < MAX_POLL_COUNT; count += 1) {
    const emails = await listCodeEmails(address);
    const email = emails.find(({ id }) => !knownIds.includes(id));
    if (email) {
      return email.subject.match(CODE_PATTERN)[0];
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No code for ${address} arrived at ${urls.inbox}`);
}

/** Signs the app in as `email` with a code that it reads from the development inbox. */
export async function signInAs(email) {
  const knownIds = (await listCodeEmails(email)).map(({ id }) => id);
  await apiClient.post('/auth/request-code', { email });
  const code = await waitForNewCode(email, knownIds);
  const tokens = await apiClient.post('/auth/verify', { email, code });
  if (getSession()) {
    await signOut();
  }
  await saveSession(tokens);
}
