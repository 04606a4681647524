import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';

export function useIsTabScreen() {
  return useContext(BottomTabBarHeightContext) !== undefined;
}
