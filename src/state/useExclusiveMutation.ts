import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

type ExclusiveMutation<Input, Result> = Pick<
  UseMutationResult<Result, Error, Input>,
  'data' | 'error' | 'isPending' | 'reset'
> & { start(input: Input): void };

/** Ignores `start` while a call is running: a second tap can arrive before a button is disabled. */
export function useExclusiveMutation<Input = void, Result = void>(
  mutationFn: (input: Input) => Promise<Result>,
): ExclusiveMutation<Input, Result> {
  const isRunningRef = useRef(false);
  const { data, error, isPending, mutate, reset } = useMutation({
    mutationFn,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function start(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { data, error, isPending, reset, start };
}
