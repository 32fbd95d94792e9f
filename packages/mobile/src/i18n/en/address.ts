export const address = {
  near: 'You are near {{address}}.',
  onRoute: 'Going by the route, you are on {{name}}.',
  corner: 'At the corner of {{name}}',
  between: 'Between {{firstName}} and {{secondName}}',
  nearCrossStreet: '{{distance}} from {{name}}',
  facing: 'Facing {{direction}}',
  withFacing: '{{crossStreets}}, facing {{direction}}',
  check: {
    sameStreet: 'Yes, by GPS the nearest street is {{name}}.',
    otherStreet: 'No, by GPS the nearest street is {{name}}.',
    corner:
      'This is where {{name}} meets {{crossName}}. GPS cannot tell which you are on.',
    weakFix: 'GPS is too weak to tell. The nearest street may be {{name}}.',
    noStreet: 'I cannot tell which street this is.',
    sameHeading: 'Yes, {{direction}}.',
    adjacentHeading: 'Not quite: {{direction}}.',
    otherHeading: 'No, {{direction}}.',
    noHeading: 'I cannot tell which way you are facing.',
  },
  noPermission:
    'Shoreline cannot use your precise location. You can allow it in Settings.',
  noFix: 'Your location is not available yet. Try again in a moment.',
  offline: 'Offline, so the address is not available.',
  outsideCoverage: 'Shoreline has no map of this area.',
  failed: 'The address is not available right now.',
} as const;
