import type { CategoryGroup } from '@shoreline/shared';

export const explore = {
  toggle: { title: 'Announce places', on: 'On, as you walk past', off: 'Off' },
  status: {
    on: 'Explore is on.',
    onUntilLocked:
      'Explore is on. Announcements stop while the phone is locked.',
    onWithoutCategories: 'Explore is on, but no categories are selected.',
    off: 'Explore is off.',
  },
  switchOff: {
    inactivity: 'Explore is off, because you have not moved for an hour.',
    signOut: 'Explore is off, because you are signed out.',
    subscription: 'Explore is off. It needs a subscription.',
    location: 'Explore is off. It needs your precise location.',
  },
  warnings: {
    offline: 'Offline. Explore may miss places until the connection is back.',
    outsideCoverage: 'Explore has no map of this area.',
    failed: 'Explore could not load the places here. It will keep trying.',
  },
  lockWarning: 'To hear places while locked, allow location all the time.',
  dial: { north: 'N', east: 'E', south: 'S', west: 'W' },
  filter: {
    title: 'Categories',
    summary: '{{selectedCount}} of {{totalCount}} on',
  },
  placeCount_one: '{{count}} place within {{distance}}',
  placeCount_other: '{{count}} places within {{distance}}',
  rightHere: 'right here',
  navigate: 'Navigate',
  saved: 'Saved',
  showMore: 'Show more places',
  updateList: 'Update list',
  empty: {
    title: 'No places within {{distance}}',
    message: 'Keep walking, or search for a place farther away.',
    action: 'Search',
  },
  filteredOut: {
    title: 'No places in these categories',
    message: 'There are other places nearby.',
    action: 'Show all categories',
  },
  outsideCoverage: {
    title: 'No map of this area',
    message: 'Shoreline does not cover where you are yet.',
  },
  subscriptionNeeded: {
    title: 'Explore needs a subscription',
    message: 'Hear cafés, shops and stops as you walk past them.',
    action: 'See subscription',
  },
  categories: {
    title: 'Explore categories',
    introduction: 'Choose what Explore lists and announces.',
    noneSelected: {
      title: 'All categories are off',
      message: 'Explore has nothing to announce.',
    },
    examples: {
      food: 'Cafés, restaurants, bars',
      shops: 'Groceries, clothes, books',
      health: 'Pharmacies, doctors',
      money: 'Banks, ATMs',
      transit: 'Stops, stations',
      leisure: 'Parks, museums, gyms',
      services: 'Restrooms, hotels',
    } satisfies Record<CategoryGroup, string>,
  },
} as const;
