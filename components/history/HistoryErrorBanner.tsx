import { Banner } from '../ui/Banner';

interface HistoryErrorBannerProps {
  errorCode: string | undefined;
  onRetry: () => void;
}

/** Says that a list of finished jobs can be incomplete. Renders nothing without an `errorCode`. */
export function HistoryErrorBanner({ errorCode, onRetry }: HistoryErrorBannerProps) {
  if (!errorCode) return null;
  const action = { label: 'Try again', onPress: onRetry };
  return errorCode === 'NO_CONNECTION' ? (
    <Banner variant="offline" message="Recent jobs only. Older ones need a connection." action={action} />
  ) : (
    <Banner variant="warning" message="Older jobs could not be loaded." action={action} />
  );
}
