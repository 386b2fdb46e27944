import { loginReplySchema, type Credentials } from '@vanround/domain';

import { callerFor, type Call } from './http';

export async function fetchToken(apiUrl: string, credentials: Credentials): Promise<string> {
  const reply = await callerFor(apiUrl)('POST', '/auth/login', credentials);
  return loginReplySchema.parse(reply).token;
}

/** Calls the backend as a rep, without a phone's database in the way. */
export async function signIn(apiUrl: string, credentials: Credentials): Promise<Call> {
  return callerFor(apiUrl, await fetchToken(apiUrl, credentials));
}
