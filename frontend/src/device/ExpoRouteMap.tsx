import { type Coordinate, decodePath } from '@roadtally/domain/routes/geometry';
import { getPathRegion } from '@roadtally/domain/routes/viewport';
import Constants from 'expo-constants';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';

import { useColors } from '@/theme/use-theme';

import type { RouteMapProps } from './route-map';

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

function GoogleRouteMap({ polyline }: RouteMapProps): ReactNode {
  const colors = useColors();
  const path = decodePath(polyline);
  const { center, latSpan, lngSpan } = getPathRegion(path);
  const coordinates = path.map(convertToLatLng);
  const lastCoordinate = coordinates.at(-1);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{ ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan }}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      <Polyline coordinates={coordinates} strokeColor={colors.accentFill} strokeWidth={4} />
      {lastCoordinate && <Marker coordinate={lastCoordinate} pinColor={colors.accentFill} />}
    </MapView>
  );
}

// Android crashes when it renders a map without a key. app.config.ts sets `hasMapKey`.
const hasMapKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;

export const ExpoRouteMap: ComponentType<RouteMapProps> | null = hasMapKey ? GoogleRouteMap : null;
