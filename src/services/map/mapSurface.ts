import type { Coordinates } from '@/lib/geo/greatCircle';
import type { MapCamera, MapPadding } from '@/lib/map/camera';
import type { MapLine } from '@/lib/map/lines';
import type { AircraftMarker, ClusterMarker, LabelMarker } from '@/lib/map/markers';

/** A map that fills its parent and draws what it is given. Pass stable callbacks, or every marker re-renders. */
export interface MapSurfaceProps {
  /** The map starts here and moves here whenever this is a new object. In between, the user moves it freely. */
  camera: MapCamera;
  padding: MapPadding;
  aircraft?: readonly AircraftMarker[];
  /** Separate from `aircraft`, because it moves several times a second. */
  selectedAircraft?: AircraftMarker | null;
  clusters?: readonly ClusterMarker[];
  labels?: readonly LabelMarker[];
  lines?: readonly MapLine[];
  userPosition?: Coordinates | null;
  /** Called when the map comes to rest. */
  onCameraChange?: (camera: MapCamera) => void;
  onAircraftPress?: (icao24: string) => void;
  onClusterPress?: (position: Coordinates) => void;
  onAirportPress?: (icao: string) => void;
  onBackgroundPress?: () => void;
}
