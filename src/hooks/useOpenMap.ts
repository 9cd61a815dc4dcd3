import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { MapParams } from '@/navigation/routes';

/** Returns a function that closes any stacked screens and shows the Map tab at `params`. */
export function useOpenMap(): (params: MapParams) => void {
  const navigation = useNavigation();
  return useCallback((params) => navigation.navigate('Tabs', { screen: 'Map', params }, { pop: true }), [navigation]);
}
