import { ExpoRoot } from 'expo-router';
import { provideServices, type Services } from '@/services/services';

interface Props {
  services: Services;
}

const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: Props) {
  provideServices(services);
  return <ExpoRoot context={routes} />;
}
