/** The names of the notification categories in Android's settings. */
export const notificationChannels = {
  alerts: 'Stop alerts',
  status: 'Guidance and cane status',
};
