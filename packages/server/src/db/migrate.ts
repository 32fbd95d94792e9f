import { Migrator } from 'kysely';
import { connectDatabase, type Database } from './database';
import * as regions from './migrations/001_regions';
import * as streets from './migrations/002_streets';
import * as places from './migrations/003_places';
import * as transit from './migrations/004_transit';
import * as accounts from './migrations/005_accounts';
import * as sync from './migrations/006_sync';
import * as regionOperation from './migrations/007_region_operation';
import * as feedVersions from './migrations/008_feed_versions';
import * as placeSites from './migrations/009_place_sites';
import * as syncConflicts from './migrations/010_sync_conflicts';
import * as addressCascade from './migrations/011_address_cascade';
import * as stations from './migrations/012_stations';
import * as placeDetails from './migrations/013_place_details';
import * as realtimeSources from './migrations/014_realtime_sources';
import * as addressPositionIndex from './migrations/015_address_position_index';

const MIGRATIONS = {
  '001_regions': regions,
  '002_streets': streets,
  '003_places': places,
  '004_transit': transit,
  '005_accounts': accounts,
  '006_sync': sync,
  '007_region_operation': regionOperation,
  '008_feed_versions': feedVersions,
  '009_place_sites': placeSites,
  '010_sync_conflicts': syncConflicts,
  '011_address_cascade': addressCascade,
  '012_stations': stations,
  '013_place_details': placeDetails,
  '014_realtime_sources': realtimeSources,
  '015_address_position_index': addressPositionIndex,
};

export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

/** Migrates on connections of its own, because those of the API have a query timeout. */
export async function migrateDatabaseAt(databaseUrl: string): Promise<void> {
  const { db } = connectDatabase(databaseUrl);
  await migrateDatabase(db).finally(() => db.destroy());
}
