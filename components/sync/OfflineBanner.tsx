import { useAppSelector } from '../../hooks/useStore';
import { Banner } from '../ui/Banner';

interface OfflineBannerProps {
  message: string;
}

/** Shown while the phone is offline, on a screen whose action needs the server's answer. */
export function OfflineBanner({ message }: OfflineBannerProps) {
  const isConnected = useAppSelector((state) => state.connection.isConnected);
  return isConnected ? null : <Banner variant="offline" message={message} />;
}
