import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

/** Tells every listener that has not been removed. */
export async function appBecomes(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([name], at) => name === 'change' && results[at].value.remove.mock.calls.length === 0
  );
  await act(async () => listening.forEach(([, listener]) => listener(state)));
}
