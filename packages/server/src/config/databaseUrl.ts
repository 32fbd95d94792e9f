const LOCAL_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/shoreline';

/** Returns the database of the import, dev and test commands. The production API has no default. */
export function getDatabaseUrl(environment = process.env): string {
  return environment.DATABASE_URL?.trim() || LOCAL_DATABASE_URL;
}
