export const address = {
  near: 'You are near {{address}}.',
  onRoute: 'Going by the route, you are on {{name}}.',
  corner: 'At the corner of {{name}}',
  between: 'Between {{firstName}} and {{secondName}}',
  nearCrossStreet: '{{distance}} from {{name}}',
  facing: 'Facing {{direction}}',
  withFacing: '{{crossStreets}}, facing {{direction}}',
  noPermission:
    'Shoreline cannot use your precise location. You can allow it in Settings.',
  noFix: 'Your location is not available yet. Try again in a moment.',
  offline: 'Offline, so the address is not available.',
  outsideCoverage: 'Shoreline has no map of this area.',
  failed: 'The address is not available right now.',
} as const;
