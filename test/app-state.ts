import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from './flush-updates';

/** Reports a change to every `AppState` listener, as the operating system would. */
export async function setAppState(appState) {
  const calls = AppState.addEventListener.mock.calls.filter(([name]) => name === 'change');
  act(() => calls.forEach(([, listener]) => listener(appState)));
  await flushUpdates();
}
