import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components';

/** Stands in for the part of an account that `noun` names, while the rest stays usable. */
export function SectionError({ noun, error, onRetry }) {
  if (error.code === 'offline') {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message={`Connect to the internet to load the ${noun}.`}
      />
    );
  }
  return (
    <Banner
      tone="error"
      title={`Couldn't load the ${noun}`}
      message={getErrorMessage(error)}
      actionLabel="Try again"
      onAction={onRetry}
    />
  );
}
