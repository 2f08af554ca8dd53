import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/session/services';

import { PasswordForm } from './PasswordForm';

/** Offers to set a password after a code sign-in that followed a forgotten or revoked one. */
export function PasswordPromptGate({ children }: { children: ReactNode }): ReactNode {
  const { sessions } = useServices();
  const prompt = useStore(sessions.state, (state) => state.passwordPrompt);
  if (prompt === null) return children;
  return <PasswordForm prompt={prompt} onClose={() => sessions.state.setState({ passwordPrompt: null })} />;
}
