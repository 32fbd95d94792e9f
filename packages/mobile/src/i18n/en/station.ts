export const station = {
  heading: {
    enter: 'Enter {{name}}',
    change: 'Change at {{name}}',
    leave: 'Leave {{name}}',
  },
  goTo: 'Go to {{goal}}',
  goal: {
    platform: 'your platform',
    codedPlatform: 'platform {{platform}}',
    exit: 'the exit',
  },
  step: {
    walkway: 'Walk',
    ramp: 'Ramp',
    stairs: 'Stairs',
    moving_walkway: 'Moving walkway',
    escalator: 'Escalator',
    elevator: 'Elevator',
    fare_gate: 'Go through the fare gate',
    exit_gate: 'Go through the exit gate',
  },
  landmark: {
    ramp: 'a ramp',
    stairs: 'stairs',
    moving_walkway: 'a moving walkway',
    escalator: 'an escalator',
    elevator: 'an elevator',
    fare_gate: 'the fare gates',
    exit_gate: 'the exit gates',
  },
  direction: { up: '{{name}} up', down: '{{name}} down' },
  toLevel: '{{name}} to {{level}}',
  walk: 'Walk {{distance}}',
  stairCount_one: '{{count}} step',
  stairCount_other: '{{count}} steps',
  unknownDirection: 'Up or down is not mapped',
  outage: {
    warning: 'It may be out of service',
    alert: 'Alert: {{header}}',
    notice:
      'The way through {{name}} uses {{landmark}} that may be out of service.',
  },
  sign: 'Sign: {{sign}}',
  leadsTo: 'Leads to {{goal}}',
  otherPlatform: {
    access: 'Leads onto a platform, but not yours yet. Keep clear of the edge',
    leave: 'Leads onto another platform. Keep clear of the edge',
  },
  unmapped: {
    title: 'No map of the way inside',
    access:
      'The inside of {{name}} is not mapped. Ask for the way to your platform.',
    leave: 'The inside of {{name}} is not mapped. Ask for the way out.',
    message: 'Ask for the way to your platform.',
  },
  speech: {
    overview: 'It takes about {{duration}} to {{goal}}.',
    limits: 'Distances are rough, and the map gives no left or right.',
    controls: 'Choose or say “Next” after each step.',
    caneControls:
      'After each step, choose or say “Next”, or hold the cane button twice.',
    position: 'Step {{position}} of {{count}}',
    resumed: 'Still inside {{name}}? This is where you left off.',
    firstStep: 'This is the first step.',
    upcoming: 'After that: {{step}}',
    remaining_one: 'This is the last step to {{goal}}.',
    remaining_other: '{{count}} steps are left to {{goal}}.',
    remainingDistance: 'About {{distance}} on foot.',
    location:
      'I can’t locate you inside {{name}}. This is the step you were on.',
    onPlatform:
      'You should be on {{goal}} now. Keep clear of the edge, and check the destination before you board.',
    outside: 'You should be outside now.',
    surfaced:
      'You seem to be outside the station. If not, choose or say “Back to the station steps”.',
    platformChanged:
      'The station steps lead to the old platform, so they stop here. Ask for the way to the new one.',
    boardingAssumed:
      'If you are still on your way to the platform, say “Next”, or choose “Back to the station steps”.',
    notInStation: 'There are no station steps to follow right now.',
  },
  screen: {
    summary: 'About {{duration}}',
    done: 'Done',
    current: 'Current step',
    note: 'Shoreline can’t follow you in the station. Choose Next after each step.',
    next: 'Next',
    previous: 'Back to this step',
    onPlatform: 'I’m on the platform',
    outside: 'I’m outside',
    reopen: 'Back to the station steps',
  },
} as const;
