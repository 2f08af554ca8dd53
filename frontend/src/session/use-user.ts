import type { User } from '@roadtally/domain/records/account';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, as last received from the server. */
export function useUser(): User {
  const user = use(UserContext);
  if (user === null) throw new Error('useUser() requires UserContext');
  return user;
}
