import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordType } from '../../records/hooks/useRecordType';

/** Returns a function that formats a number of records of `entityType`: "12 orders". */
export function useRecordCountFormatter(entityType) {
  const { formatCount } = useFormatters();
  const { noun } = useRecordType(entityType);
  return count => formatCount(count, noun);
}
