import { IconButton } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { usePlayback } from '../hooks/usePlayback';
import { buildOrderSummary } from '../utils/orderSummary';

/** @param {{order: import('../../../api/schema').components['schemas']['Order']}} props */
export function PlaySummaryButton({ order }) {
  const { currency } = useCompany();
  const { isPlaying, playText, stopPlayback } = usePlayback();

  function togglePlayback() {
    if (isPlaying) {
      stopPlayback();
    } else {
      playText(buildOrderSummary(order, currency));
    }
  }

  return (
    <IconButton
      variant="brand"
      icon={isPlaying ? 'stop' : 'volume-high'}
      accessibilityLabel={isPlaying ? 'Stop summary' : 'Play summary'}
      onPress={togglePlayback}
    />
  );
}
