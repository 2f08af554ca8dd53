import { type User, userSchema } from '@roadtally/domain/records/account';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SecureStore } from '@/device/secure-store';

const SESSION_KEY = 'session';
const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type Session = z.infer<typeof sessionSchema>;

/** Why the app offers to set a password after a code sign-in. */
export type PasswordPrompt = 'forgotten' | 'revoked';

export interface SessionState {
  session: Session | null;
  passwordPrompt: PasswordPrompt | null;
}

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** Reads the secure store on first use. Background tasks call it, because no screen has. */
  loadSession: () => Promise<Session | null>;
  startSession: (session: Session, passwordPrompt?: PasswordPrompt | null) => Promise<void>;
  /** Caches `user` for offline use, unless another account is signed in by now. */
  updateUser: (user: User) => Promise<void>;
  clearSession: () => Promise<void>;
}

export function createSessionManager(secureStore: SecureStore): SessionManager {
  const state = createStore<SessionState>(() => ({ session: null, passwordPrompt: null }));
  const queue = new Mutex();
  let isLoaded = false;

  async function storeSession({ token, user }: Session): Promise<void> {
    await secureStore.setItem(SESSION_KEY, JSON.stringify({ token, user }));
    state.setState({ session: { token, user } });
  }

  return {
    state,
    loadSession: () =>
      queue.runExclusive(async () => {
        if (!isLoaded) {
          const json = await secureStore.getItem(SESSION_KEY);
          state.setState({ session: json === null ? null : (sessionSchema.safeParse(JSON.parse(json)).data ?? null) });
          isLoaded = true;
        }
        return state.getState().session;
      }),
    startSession: (session, passwordPrompt = null) =>
      queue.runExclusive(async () => {
        await storeSession(session);
        state.setState({ passwordPrompt });
      }),
    updateUser: (user) =>
      queue.runExclusive(async () => {
        const { session } = state.getState();
        if (session?.user.id === user.id && !shallow(session.user, user)) await storeSession({ ...session, user });
      }),
    clearSession: () =>
      queue.runExclusive(async () => {
        await secureStore.removeItem(SESSION_KEY);
        state.setState({ session: null, passwordPrompt: null });
      }),
  };
}
