import { useEffect, useEffectEvent, useId } from 'react';

import type { Greeting } from '@/src/api/greetings';

import type { Target } from './targets';

interface ResultChannel<Result> {
  /** Returns the `resultId` to pass as a route parameter to the screen that produces the result. */
  useResultListener: (onResult: (result: Result) => void) => string;
  sendResult: (resultId: string | undefined, result: Result) => void;
}

/** Hands a value from a pushed screen to the one beneath it, which stays mounted with its draft. */
function createResultChannel<Result>(): ResultChannel<Result> {
  const listeners = new Map<string | undefined, (result: Result) => void>();
  return {
    useResultListener: function useResultListener(onResult) {
      const resultId = useId();
      const handleResult = useEffectEvent(onResult);
      useEffect(() => {
        listeners.set(resultId, (result) => handleResult(result));
        return () => void listeners.delete(resultId);
      }, [resultId]);
      return resultId;
    },
    sendResult: (resultId, result) => listeners.get(resultId)?.(result),
  };
}

export const { useResultListener: useCreatedTargetListener, sendResult: sendCreatedTarget } =
  createResultChannel<Target>();

export const { useResultListener: useGreetingListener, sendResult: sendGreeting } =
  createResultChannel<Greeting>();
