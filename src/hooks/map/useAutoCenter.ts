import { useEffect, useEffectEvent } from 'react';

import { AIRPORT_ZOOM, MIN_ZOOM, REGION_ZOOM } from '@/lib/map/camera';
import type { MapTarget } from '@/lib/map/mapTarget';

import type { MapCameraControls } from './useMapCamera';
import type { Selection } from './useMapSelection';
import type { SelectedAircraft } from './useSelectedAircraft';

interface AutoCenterInput {
  linkTarget: MapTarget | null;
  selection: Selection | null;
  selected: SelectedAircraft | null;
  centerOn: MapCameraControls['centerOn'];
}

/** Centres the map once on each linked airport and each selected aircraft. A tapped aircraft keeps the zoom. */
export function useAutoCenter({ linkTarget, selection, selected, centerOn }: AutoCenterInput): void {
  useEffect(() => {
    if (linkTarget?.kind === 'airport') centerOn(linkTarget.airport, AIRPORT_ZOOM);
  }, [linkTarget, centerOn]);

  const centerOnSelected = useEffectEvent(() => {
    if (selected?.position) centerOn(selected.position, selection?.origin === 'marker' ? MIN_ZOOM : REGION_ZOOM);
  });
  const hasPosition = Boolean(selected?.position);
  // A link's position can be old, so the map moves again when the server's arrives.
  const isLinkConfirmed = selection?.origin === 'link' && Boolean(selected?.detail);
  useEffect(() => centerOnSelected(), [selection, hasPosition, isLinkConfirmed]);
}
