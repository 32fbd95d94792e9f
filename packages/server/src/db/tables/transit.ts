export type TransitTables = object;
