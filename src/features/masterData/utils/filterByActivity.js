/** Applies the `active` filter of `useMasterDataFilter` to the result of a cached list hook. */
export function filterByActivity(list, active) {
  return active === undefined
    ? list
    : { ...list, items: list.items.filter(item => item.active === active) };
}
