import { useQuery } from '@tanstack/react-query';
import type { Leg } from '@/services/api/generated/types.gen';
import { readLegDay } from '@/services/storage/legDayStorage';

/** Returns undefined while the day is read, and null for a leg that is not stored. */
export function useStoredLeg(icao24: string, date: string, legId: string): Leg | null | undefined {
  const { data } = useQuery({
    queryKey: ['history', icao24, date, legId],
    queryFn: async () => (await readLegDay(icao24, date))?.legs.find(({ id }) => id === legId) ?? null,
  });
  return data;
}
