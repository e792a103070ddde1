import { ServicesProvider } from '../contexts/ServicesContext';
import type { Services } from '../services/types';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return <ServicesProvider value={services} />;
}
