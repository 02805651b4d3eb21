import { act } from '@testing-library/react-native';

/** Runs the promises and zero-delay timers that deliver a fake response to the screen. */
export async function flushUpdates() {
  for (let round = 0; round < 5; round += 1) {
    // A zero-delay timer that is set while the fake clock advances is due 1 ms later.
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}
