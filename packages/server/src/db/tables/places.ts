export type PlaceTables = object;
