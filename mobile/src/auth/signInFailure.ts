import { NoAnswerError, UnauthorisedError } from '@/api/errors';
import { messageOf } from '@/utils/messageOf';

export interface SignInFailure {
  ok: false;
  problem: 'invalid' | 'offline' | 'unavailable';
  message: string;
}

export function signInFailure(error: unknown, online: boolean): SignInFailure {
  if (error instanceof UnauthorisedError) {
    return { ok: false, problem: 'invalid', message: 'Invalid credentials' };
  }
  if (error instanceof NoAnswerError && !online) {
    return { ok: false, problem: 'offline', message: 'Connection required for first sign-in' };
  }
  if (error instanceof NoAnswerError) {
    const message = 'The server didn’t answer. Check your connection.';
    return { ok: false, problem: 'unavailable', message };
  }
  return { ok: false, problem: 'unavailable', message: messageOf(error) };
}
