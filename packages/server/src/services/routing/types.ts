import type {
  Coordinates,
  LocationDescription,
  RoutePreferences,
  RouteProfile,
  StreetMap,
  StreetSide,
  WalkingRoute,
} from '@shoreline/shared';
import type { Entrance, SiteType } from '../../db/tables/places';
import type { Region } from '../regions/types';
import type { WalkingNetwork } from './walkingNetwork';

export interface DestinationSite {
  type: SiteType | 'intersection' | 'approximate_address' | 'coordinates';
  /** The street of an address, or the two streets of an intersection. */
  streetNames: string[];
  outlinePolylines: string[];
}

export interface RouteDoor extends Coordinates {
  /** The cost of the path behind the door. */
  costM: number;
}

export interface RouteDestination extends Coordinates {
  placeId: string | null;
  name: string | null;
  /** Mapped public entrances. The route ends at a main one when there is one. */
  entrances: (Entrance & Partial<RouteDoor>)[];
  /** Absent for a building of which nothing more is known. */
  site?: DestinationSite;
}

export interface TravelTime {
  type: 'departAt' | 'arriveBy';
  epochSec: number;
}

export interface WalkingRouteQuery {
  origin: Coordinates;
  /** With any, the route starts at the best one, which becomes its `origin`. */
  originDoors?: RouteDoor[];
  destination: RouteDestination;
  preferences: RoutePreferences;
  /** Requests a single route of this kind instead of alternatives. */
  profile?: RouteProfile;
  originSide?: StreetSide;
  /** Decides which ways and gates are closed. The default is now. */
  departAtMs?: number;
  /** Leaves `instruction` and `note` to `writeRouteText`, for a route that may not be returned. */
  omitsText?: boolean;
}

export type StreetLocation = Pick<
  LocationDescription,
  'streetName' | 'crossStreets'
>;

export interface RoutingService {
  loadRegion(region: Region): Promise<WalkingNetwork>;
  /** Returns 1 to 3 routes, recommended first and without labels. Throws an ApiError with status 422 when there is none. */
  findWalkingRoutes(query: WalkingRouteQuery): Promise<WalkingRoute[]>;
  /** Returns false beyond the street extracts, where no route can start or end. */
  hasStreetsAt(coordinates: Coordinates): Promise<boolean>;
  /** Returns the named street or park at `coordinates` and its cross streets. */
  findStreetLocation(coordinates: Coordinates): Promise<StreetLocation>;
  /** Returns an empty map in a region without streets. */
  findStreetMap(center: Coordinates, radiusM: number): Promise<StreetMap>;
}
