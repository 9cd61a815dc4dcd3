import { useNavigation } from '@react-navigation/native';
import { useOpenMap } from '@/hooks/useOpenMap';
import { getFollowedPosition } from '@/lib/follows/followedPosition';
import type { FollowEntry } from '@/lib/follows/followEntry';
import { getFollowTitle } from '@/lib/follows/followText';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens the airport, the boards, or the map at the aircraft's last known position. */
export function useOpenFollow(): (entry: FollowEntry) => void {
  const navigation = useNavigation();
  const openMap = useOpenMap();

  return (entry) => {
    const { follow, aircraft } = entry;
    if (follow.kind === 'airport') return navigation.navigate('AirportDetail', { icao: follow.key });
    if (follow.kind === 'slot') return navigation.navigate('Boards');
    if (!aircraft) return showToast({ message: `${getFollowTitle(entry)} isn’t transmitting yet` });
    const position = getFollowedPosition(entry);
    openMap({ icao24: aircraft.icao24, lat: position?.lat, lon: position?.lon, seenAt: position?.seenAt ?? undefined });
  };
}
