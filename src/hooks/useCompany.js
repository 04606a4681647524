import { useSelector } from 'react-redux';

import { selectCompany } from '../store/slices/sessionSlice';

export function useCompany() {
  return useSelector(selectCompany);
}
