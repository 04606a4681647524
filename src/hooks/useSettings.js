import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSettings, updateSettings } from '../store/slices/settingsSlice';

/** Preferences of this phone, shared by all its users. */
export function useSettings() {
  const dispatch = useDispatch();
  return {
    settings: useSelector(selectSettings),
    updateSettings: useCallback(
      changes => dispatch(updateSettings(changes)),
      [dispatch],
    ),
  };
}
