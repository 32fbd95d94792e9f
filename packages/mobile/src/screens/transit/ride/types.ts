import type { RideContext, RideState } from '../../../domain/ride/types';

export interface RideProps<Ride = RideState> {
  ride: Ride;
  context: RideContext;
}
