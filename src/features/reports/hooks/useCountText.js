import { useFormatters } from '../../../hooks/useFormatters';

/** Returns a function that formats a count with its noun: "1 row", "2,000 rows". */
export function useCountText() {
  const { formatQuantity } = useFormatters();
  return (count, noun) =>
    `${formatQuantity(count)} ${noun}${count === 1 ? '' : 's'}`;
}
