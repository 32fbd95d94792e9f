// The stand-in for Google Maps: the imported region under the app's route sketch.

import { useTheme } from '@shoreline/mobile/src/context/ThemeContext';
import {
  createMapProjection,
  getPathData,
  type MapProjection,
} from '@shoreline/mobile/src/platform/map/mapProjection';
import { RouteSketch } from '@shoreline/mobile/src/platform/map/RouteSketch';
import type { MapViewProps } from '@shoreline/mobile/src/platform/map/types';
import { FONT_FAMILIES } from '@shoreline/mobile/src/theme/typography';
import type { BoundingBox } from '@shoreline/server/src/services/regions/types';
import type { Coordinates } from '@shoreline/shared';
import { useEffect, useId, useState } from 'react';
import type { MapResponse } from '../api/mapRouter';
import { devApi } from './devApi';
import {
  LABEL_FONT_SIZE,
  listStreetLabels,
  type MapOverlays,
} from './streetLabels';

/** Requests are aligned to this grid, so that a moving camera rarely needs a new one. */
const GRID_SIZE_DEG = 0.004;
const LINE_WIDTHS_M = { path: 2, minor: 15, major: 22 };

type Layers = Awaited<ReturnType<typeof loadLayers>>;

function getGridBounds({
  unproject,
  width,
  height,
}: MapProjection): BoundingBox {
  const southwest = unproject({ x: 0, y: height });
  const northeast = unproject({ x: width, y: 0 });
  const floorToGrid = (valueDeg: number) =>
    Math.floor(valueDeg / GRID_SIZE_DEG) * GRID_SIZE_DEG;
  return {
    minLat: floorToGrid(southwest.lat),
    minLon: floorToGrid(southwest.lon),
    maxLat: floorToGrid(northeast.lat) + GRID_SIZE_DEG,
    maxLon: floorToGrid(northeast.lon) + GRID_SIZE_DEG,
  };
}

/** Projects the shapes once. A camera move then changes only their transform. */
async function loadLayers(bounds: BoundingBox) {
  const { data } = await devApi.get<MapResponse>('/map', { params: bounds });
  const projection = createMapProjection(
    {
      focusPoints: [
        { lat: (bounds.minLat + bounds.maxLat) / 2, lon: bounds.minLon },
      ],
      insets: { top: 0, bottom: 0 },
    },
    { width: 300, height: 300 }
  );
  const joinShapes = (shapes: Coordinates[][]) =>
    shapes.map(points => getPathData(points, projection)).join('');

  return {
    boundsKey: JSON.stringify(bounds),
    projection,
    water: joinShapes(data.water),
    buildings: joinShapes(data.buildings),
    streets: data.lines,
    parks: joinShapes(data.parks),
    lines: Object.entries(LINE_WIDTHS_M).map(([type, widthM]) => ({
      type,
      strokeWidth: widthM * projection.pointsPerMeter,
      pathData: joinShapes(
        data.lines.filter(line => line.type === type).map(line => line.points)
      ),
    })),
  };
}

function LayerGroup({
  layers,
  projection,
}: {
  layers: Layers;
  projection: MapProjection;
}) {
  const { mapColors } = useTheme();
  const clipId = useId();
  const { x, y } = projection.project(
    layers.projection.unproject({ x: 0, y: 0 })
  );
  const scale = projection.pointsPerMeter / layers.projection.pointsPerMeter;

  return (
    <g
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <path d={layers.parks} fill={mapColors.park} />
      <path d={layers.water} fill={mapColors.water} />
      {/* Outside parks and bridges, paths are mostly sidewalks, which would blur the streets. */}
      <clipPath id={clipId}>
        <path d={layers.parks} />
        <path d={layers.water} />
      </clipPath>
      {layers.lines.map(({ type, pathData, strokeWidth }) => (
        <path
          key={type}
          clipPath={type === 'path' ? `url(#${clipId})` : undefined}
          d={pathData}
          fill="none"
          stroke={mapColors.street}
          strokeWidth={strokeWidth}
        />
      ))}
      <path
        d={layers.buildings}
        fill={mapColors.building}
        stroke={mapColors.land}
        strokeWidth={0.6}
      />
    </g>
  );
}

interface StreetsProps extends MapOverlays {
  projection: MapProjection;
}

function StreetNames({
  layers,
  projection,
  ...view
}: StreetsProps & { layers: Layers }) {
  const { colors, mapColors } = useTheme();
  return (
    <g
      fill={colors.textSecondary}
      stroke={mapColors.street}
      strokeWidth={2.5}
      strokeLinejoin="round"
      paintOrder="stroke"
      fontFamily={FONT_FAMILIES.bold}
      fontSize={LABEL_FONT_SIZE}
      textAnchor="middle"
    >
      {listStreetLabels(layers.streets, projection, view).map(
        ({ name, x, y, angleDeg }) => (
          <text
            key={name}
            dy="0.35em"
            transform={`translate(${x} ${y}) rotate(${angleDeg})`}
          >
            {name}
          </text>
        )
      )}
    </g>
  );
}

function Streets({ projection, ...view }: StreetsProps) {
  const [layers, setLayers] = useState<Layers | null>(null);
  const boundsKey = JSON.stringify(getGridBounds(projection));

  useEffect(() => {
    let isCurrent = true;
    void loadLayers(JSON.parse(boundsKey)).then(
      loadedLayers => isCurrent && setLayers(loadedLayers)
    );
    return () => {
      isCurrent = false;
    };
  }, [boundsKey]);

  return (
    <g data-map-loading={layers?.boundsKey !== boundsKey}>
      {layers && <LayerGroup layers={layers} projection={projection} />}
      {layers && (
        <StreetNames layers={layers} projection={projection} {...view} />
      )}
    </g>
  );
}

export function StreetMap(props: MapViewProps) {
  return (
    <RouteSketch
      {...props}
      renderBackdrop={projection => (
        <Streets {...props} projection={projection} />
      )}
    />
  );
}
