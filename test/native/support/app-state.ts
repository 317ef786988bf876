import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function moveApp(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}
