import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { AircraftMarker, LabelMarker } from '@/lib/map/markers';
import { PaletteContext } from '@/theme/themeContext';

import { GoogleMapSurface } from './GoogleMapSurface';
import type { MapSurfaceProps } from './mapSurface';
import { MARKER_IMAGES } from './markerImages';

const mockMap = { animateCamera: jest.fn(), getCamera: jest.fn() };
const mockRecordMarkerRender = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockMap);
    return <View testID="google-map" {...props} />;
  }
  function Marker({ ref: _ref, ...props }) {
    mockRecordMarkerRender(props.accessibilityLabel);
    return <View {...props} />;
  }
  const Polyline = (props) => <View testID="polyline" {...props} />;
  return { __esModule: true, default: MapView, Marker, Polyline, PROVIDER_GOOGLE: 'google' };
});

const BASE_PROPS = {
  camera: { center: { lat: 52, lon: 4 }, zoom: 8 },
  padding: { top: 60, right: 0, bottom: 70, left: 0 },
};
const LONDON_CAMERA = { center: { lat: 51.5, lon: -0.5 }, zoom: 9 };
const KLM: AircraftMarker = { icao24: '484a12', name: 'KLM1002', lat: 52.1, lon: 4.2, trackDeg: 75, symbol: 'low' };
const BAW: AircraftMarker = { ...KLM, icao24: '400a01', name: 'BAW435' };
const EHAM: LabelMarker = {
  kind: 'airport',
  code: 'EHAM',
  lat: 52.3,
  lon: 4.8,
  title: 'EHAM',
  status: 'VFR',
  category: 'VFR',
  detail: '9°',
  accessibilityLabel: 'EHAM, VFR, 9°',
};

const buildSurface = (props: Partial<MapSurfaceProps> = {}) => <GoogleMapSurface {...BASE_PROPS} {...props} />;
const getMap = () => screen.getByTestId('google-map');

async function renderReadySurface(props: Partial<MapSurfaceProps> = {}) {
  await render(buildSurface(props));
  await fireEvent(getMap(), 'mapReady');
}

async function endCameraMove(latitude: number, longitude: number, isGesture: boolean) {
  mockMap.getCamera.mockResolvedValue({ center: { latitude, longitude }, zoom: 8 });
  await fireEvent(getMap(), 'regionChangeComplete', {}, { isGesture });
}

beforeEach(() => jest.clearAllMocks());

describe('GoogleMapSurface', () => {
  it('uses the Google provider, north up', async () => {
    await render(buildSurface());
    expect(getMap().props).toMatchObject({ provider: 'google', rotateEnabled: false, pitchEnabled: false });
  });

  it.each([
    ['dim', '#1C1F2C'],
    ['bright', '#F1F2F6'],
  ] as const)('styles the land for the %s theme', async (paletteName, color) => {
    await render(<PaletteContext value={paletteName}>{buildSurface()}</PaletteContext>);
    expect(getMap().props.customMapStyle).toContainEqual({ elementType: 'geometry', stylers: [{ color }] });
  });

  it('draws an aircraft as a flat image rotated to its track, with no tile loaded', async () => {
    await renderReadySurface({ aircraft: [KLM] });
    expect(screen.getByLabelText('KLM1002').props).toMatchObject({
      [Platform.OS === 'ios' ? 'icon' : 'image']: MARKER_IMAGES.dim.low,
      coordinate: { latitude: 52.1, longitude: 4.2 },
      rotation: 75,
      flat: true,
      tracksViewChanges: false,
    });
  });

  it('re-renders only the marker that changed', async () => {
    await render(buildSurface({ aircraft: [KLM, BAW], labels: [EHAM] }));
    mockRecordMarkerRender.mockClear();
    await screen.rerender(buildSurface({ aircraft: [{ ...KLM }, { ...BAW, lat: 52.2 }], labels: [{ ...EHAM }] }));
    expect(mockRecordMarkerRender.mock.calls).toEqual([['BAW435']]);
  });

  it('reports a pressed aircraft', async () => {
    const onAircraftPress = jest.fn();
    await render(buildSurface({ aircraft: [KLM], onAircraftPress }));
    await fireEvent.press(screen.getByLabelText('KLM1002'));
    expect(onAircraftPress).toHaveBeenCalledWith('484a12');
  });

  it('reports a pressed cluster', async () => {
    const onClusterPress = jest.fn();
    await render(buildSurface({ clusters: [{ id: 'a', lat: 50, lon: 3, aircraftCount: 12 }], onClusterPress }));
    await fireEvent.press(screen.getByLabelText('12 aircraft'));
    expect(onClusterPress).toHaveBeenCalledWith({ lat: 50, lon: 3 });
  });

  it('reports a pressed airport', async () => {
    const onAirportPress = jest.fn();
    await render(buildSurface({ labels: [EHAM], onAirportPress }));
    await fireEvent.press(screen.getByLabelText('EHAM, VFR, 9°'));
    expect(onAirportPress).toHaveBeenCalledWith('EHAM');
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('counts a %s event as %i background press', async (action, pressCount) => {
    const onBackgroundPress = jest.fn();
    await render(buildSurface({ onBackgroundPress }));
    await fireEvent(getMap(), 'press', { nativeEvent: { action } });
    expect(onBackgroundPress).toHaveBeenCalledTimes(pressCount);
  });

  it('dashes a gap and not a track', async () => {
    const points = [KLM, EHAM];
    await render(
      buildSurface({
        lines: [
          { id: 'a', style: 'track', points },
          { id: 'b', style: 'gap', points },
        ],
      }),
    );
    expect(screen.getAllByTestId('polyline').map(({ props }) => props.lineDashPattern?.length)).toEqual([undefined, 2]);
  });
});

describe('the camera of GoogleMapSurface', () => {
  it('animates to a new camera', async () => {
    await renderReadySurface();
    await screen.rerender(buildSurface({ camera: LONDON_CAMERA }));
    expect(mockMap.animateCamera.mock.lastCall[0]).toMatchObject({
      center: { latitude: 51.5, longitude: -0.5 },
      zoom: 9,
    });
  });

  it('applies a camera that arrived before the map was ready', async () => {
    await render(buildSurface());
    await screen.rerender(buildSurface({ camera: LONDON_CAMERA }));
    await fireEvent(getMap(), 'mapReady');
    expect(mockMap.animateCamera.mock.calls).toMatchObject([[{ zoom: 9 }, {}]]);
  });

  it('reports where a gesture ends', async () => {
    const onCameraChange = jest.fn();
    await renderReadySurface({ onCameraChange });
    await endCameraMove(-17, 179.9, true);
    expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: -17, lon: 179.9 }, zoom: 8 });
  });

  it('repeats a move that stopped short, once', async () => {
    await renderReadySurface();
    await endCameraMove(51, 3, false);
    await endCameraMove(51, 3, false);
    expect(mockMap.animateCamera).toHaveBeenCalledTimes(2);
  });

  it('does not repeat a move that the user interrupted', async () => {
    await renderReadySurface();
    await endCameraMove(51, 3, true);
    expect(mockMap.animateCamera).toHaveBeenCalledTimes(1);
  });
});
