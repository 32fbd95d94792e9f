import { sql, type Kysely } from 'kysely';

/** A foreign key is checked for each row, which takes 40% of the time of a COPY into `addresses`. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE addresses DROP CONSTRAINT addresses_region_id_fkey;

    CREATE FUNCTION delete_region_addresses() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM addresses WHERE region_id = OLD.id;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER delete_addresses AFTER DELETE ON regions
      FOR EACH ROW EXECUTE FUNCTION delete_region_addresses();
  `.execute(db);
}
