import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { showToast } from '@/components/ToastHost';
import { describeError } from '@/i18n/describe-error';

export interface ActionState<Input> {
  /** Ignored while a previous call is running, so a double tap runs the action once. */
  run: (input: Input) => void;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Runs an asynchronous user action. A failure shows as a toast, unless the caller shows `errorMessage` inline. */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
): ActionState<Input> {
  // State updates are batched, so only a ref can block a second tap in the same frame.
  const isLockedRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: (cause) => errorDisplay === 'toast' && showToast(describeError(cause), 'error'),
    onSettled: () => {
      isLockedRef.current = false;
    },
  });

  function runAction(input: Input): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    mutate(input);
  }

  return { run: runAction, isRunning: isPending, errorMessage: error === null ? null : describeError(error) };
}
