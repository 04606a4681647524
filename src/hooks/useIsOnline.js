import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/slices/syncSlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
