import { sql, type SelectQueryBuilder } from 'kysely';
import { visitInSlices } from '../timeSlices';
import type { Tables } from './database';

const DEFAULT_PAGE_SIZE = 250;

/**
 * Visits the rows of `query` in the order of the unique `keyColumn`. It reads pages,
 * because the driver blocks the event loop while it parses a result.
 */
export async function visitPagedRows<Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  keyColumn: keyof Row & string,
  visitRow: (row: Row) => void,
  pageSize = DEFAULT_PAGE_SIZE
): Promise<void> {
  const key = sql.ref(keyColumn);
  const firstPage = query.orderBy(key).limit(pageSize);
  for (let page = firstPage; ;) {
    const rows = (await page.execute()) as Row[];
    await visitInSlices(rows, visitRow);
    if (rows.length < pageSize) return;
    page = firstPage.where(key, '>', rows[pageSize - 1][keyColumn]);
  }
}
