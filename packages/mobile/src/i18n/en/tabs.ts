export const tabs = {
  Navigate: 'Navigate',
  Explore: 'Explore',
  Transit: 'Transit',
  Saved: 'Saved',
  Settings: 'Settings',
  voiceButton: 'Voice',
} as const;
