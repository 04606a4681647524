import { getErrorMessage } from '../../api/errorMessages';
import { EmptyState } from './EmptyState';

/** Stands in for content whose load failed with `error`. */
export function ErrorState({ error, onRetry }) {
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? "You're offline" : "Couldn't load this"}
      message={
        isOffline
          ? 'Connect to the internet to see this.'
          : getErrorMessage(error)
      }
      actionLabel="Try again"
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
