import type { Place, SyncConflict } from '@shoreline/shared';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SyncTables {
  saved_places: {
    user_id: string;
    id: string;
    place: Place;
    label: string;
    note: string;
    created_at: Date;
    updated_at: Date;
    is_deleted: boolean;
    conflicts: SyncConflict[] | null;
  };
  recent_destinations: {
    user_id: string;
    /** 0 is the newest. */
    list_index: number;
    id: string;
    place: Place;
    used_at: Date;
  };
  applied_changes: {
    user_id: string;
    change_id: string;
    sequence_number: GeneratedAlways<string>;
    is_rejected: Generated<boolean>;
  };
}
