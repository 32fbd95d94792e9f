export const background = {
  explore: {
    title: 'Explore is on',
    body: 'Shoreline announces intersections and places as you walk.',
  },
  standby: {
    title: 'Ready for your cane',
    body: 'Press the cane button to talk to Shoreline.',
  },
  reconnecting: {
    title: 'Looking for your cane',
    body: 'Check that it is on and nearby.',
  },
} as const;

/** The names of the notification categories in Android's settings. */
export const notificationChannels = {
  alerts: 'Stop alerts',
  status: 'Guidance and cane status',
};
