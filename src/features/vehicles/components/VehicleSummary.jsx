import { SummaryCard } from '../../../components';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormatters } from '../../../hooks/useFormatters';

/**
 * The totals cover the approved expenses that the user may see, and need a connection.
 *
 * @param {{vehicle: import('../../../api/schema').components['schemas']['Vehicle']}} props
 */
export function VehicleSummary({ vehicle }) {
  const { formatQuantity, formatTrimmedMoney } = useFormatters();
  const { data: totals } = useApiQuery(
    '/reports/expenses',
    { vehicleId: vehicle.id, status: ['approved'] },
    { entityTypes: ['expense'] },
  );

  const stats = [
    { label: 'Assigned to', value: vehicle.assignedUserName ?? 'Nobody' },
  ];
  if (totals) {
    stats.push(
      {
        label: 'Approved cost',
        value: formatTrimmedMoney(totals.amount),
      },
      { label: 'Jobs', value: String(totals.count) },
    );
  }
  return (
    <SummaryCard
      label="Odometer"
      amount={`${formatQuantity(vehicle.lastOdometerKm)} km`}
      stats={stats}
    />
  );
}
