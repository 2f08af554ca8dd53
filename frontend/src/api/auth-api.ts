import { type User, userSchema } from '@roadtally/domain/records/account';
import { z } from 'zod';

import type { ApiClient } from './client';

const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  wasPasswordRevoked: z.boolean().default(false),
});
const userResultSchema = z.object({ user: userSchema }).transform((body) => body.user);
const okSchema = z.object({ ok: z.literal(true) });

export type SignInResult = z.infer<typeof signInResultSchema>;

export interface PasswordCredentials {
  email: string;
  password: string;
}

export function signUp(api: ApiClient, data: PasswordCredentials): Promise<SignInResult> {
  return api.request({ method: 'POST', url: '/auth/sign-up', data }, signInResultSchema);
}

export function signIn(api: ApiClient, data: PasswordCredentials): Promise<SignInResult> {
  return api.request({ method: 'POST', url: '/auth/sign-in', data }, signInResultSchema);
}

export async function requestEmailCode(api: ApiClient, email: string): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/request-code', data: { email } }, okSchema);
}

export function verifyEmailCode(api: ApiClient, data: { email: string; code: string }): Promise<SignInResult> {
  return api.request({ method: 'POST', url: '/auth/verify-code', data }, signInResultSchema);
}

export function confirmEmail(api: ApiClient, code: string): Promise<User> {
  return api.request({ method: 'POST', url: '/auth/confirm-email', data: { code } }, userResultSchema);
}

export function setPassword(api: ApiClient, data: { password: string; currentPassword?: string }): Promise<User> {
  return api.request({ method: 'POST', url: '/auth/password', data }, userResultSchema);
}

export function refreshSession(api: ApiClient): Promise<User> {
  return api.request({ method: 'POST', url: '/auth/refresh' }, userResultSchema);
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/sign-out' }, okSchema);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/account' }, okSchema);
}
