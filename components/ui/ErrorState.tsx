import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title: string;
  message: string;
  icon?: IconName;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorState({ title, message, icon = 'cloud-offline', isRetrying, onRetry }: ErrorStateProps) {
  return (
    <EmptyState icon={icon} title={title} message={message}>
      <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={() => onRetry()} />
    </EmptyState>
  );
}
