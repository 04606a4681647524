import { PAYMENT_MODES } from '../../collections/utils/paymentModes';
import { ADJUSTMENT_KINDS } from './adjustmentForm';

/** @param {import('../../../api/schema').components['schemas']['StatementEntry']} entry */
export function describeEntry({ type, mode, kind }) {
  if (type === 'collection') {
    return PAYMENT_MODES[mode].description;
  }
  return type === 'adjustment' ? ADJUSTMENT_KINDS[kind].label : 'Order';
}
