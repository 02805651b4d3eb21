import { ExpoRoot } from 'expo-router';

const routes = require.context('../app', true, /\.tsx$/);

export function App() {
  return <ExpoRoot context={routes} />;
}
