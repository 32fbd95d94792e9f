export interface StreetTables {
  street_graphs: {
    region_id: number;
    format_version: number;
    /** A serialized `StreetData`. */
    data: Buffer;
  };
}
