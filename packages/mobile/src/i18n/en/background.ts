export const background = {
  explore: {
    title: 'Explore is on',
    body: 'Shoreline announces places as you walk past.',
  },
  standby: {
    title: 'Ready for your cane',
    body: 'Press the cane button to talk to Shoreline.',
  },
} as const;
