import { useSelector } from 'react-redux';

import { selectPermissions } from '../store/slices/sessionSlice';

export function usePermissions() {
  return useSelector(selectPermissions);
}
