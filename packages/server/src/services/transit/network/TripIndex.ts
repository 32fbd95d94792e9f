import { appendValue } from '../../../multimap';

/** A multimap by `trip_id`. Only a frequency-based id has several trips, so the others are stored without an array. */
export class TripIndex<Trip extends { id: string }> {
  private readonly firstTripById = new Map<string, Trip>();
  private readonly laterTripsById = new Map<string, Trip[]>();

  add(trip: Trip): void {
    if (this.firstTripById.has(trip.id))
      appendValue(this.laterTripsById, trip.id, trip);
    else this.firstTripById.set(trip.id, trip);
  }

  get(id: string): Trip[] | undefined {
    const firstTrip = this.firstTripById.get(id);
    return firstTrip && [firstTrip].concat(this.laterTripsById.get(id) ?? []);
  }

  keys(): Iterable<string> {
    return this.firstTripById.keys();
  }
}
