import type { AppDriver } from '../support/appDriver';

const SAMPLE_PLACES = [
  {
    query: '47 Orchard Hill',
    label: 'Home',
    note: 'Gate on the left, then three steps up',
  },
  { query: 'Northfield Software', label: 'Work', note: 'Use the side door' },
  { query: 'Juniper Café', label: 'Juniper Café', note: '' },
];

/** Saves SAMPLE_PLACES on the server, as another phone would, and opens the list. */
export async function openSavedPlaces(app: AppDriver): Promise<void> {
  await app.runInPage(async ({ platform, runtime: { http } }, samples) => {
    for (const { query, label, note } of samples) {
      const { data } = await http.get('/places/search', {
        params: { q: query, ...platform.location.getPosition() },
      });
      const id = crypto.randomUUID();
      const savedPlace = { id, place: data.places[0], label, note };
      await http.post('/sync', {
        changes: [{ id, operation: { type: 'savePlace', savedPlace } }],
      });
    }
  }, SAMPLE_PLACES);
  await app.openTab('Saved');
}
