import type { Grammar } from '../../../types';

export const walkSuggestions: Grammar = {
  suggestions: {
    'Where am I?': `(where|whereabouts) [the _|on earth|in _ name] <minor>~
        (am I|are we|<iAm>|is (this|here)|this (is|be)|(end|ended) up|I reached) <end>
      | (<iAm>|here is|this is) where <end>
      | <start> (my|our|current|present) [actual|<precision>] (<position>|bearings) <end>
      | <start> (location|position) [check] <end>
      | (what|which|name of|how) <minor>~ [part of] [called] (<area>|street's|road's)
        <minor>~ (called|name|this|here|(am I|are we|<iAm>) [standing|walking]) <end>
      | (name of|called) this <area>
      | (what|which) (part|side|end) of [the] _ (am I|are we)
      | where did & (drop|leave) (me|us)
      | ((am I|are we) [still]|# still) on _ [_] <closing>~ #
      | <iAm> <minor>~ [_] (lost|disoriented|turned around) <end>`,
    'Which way am I facing?': `(way|direction|which side) & (facing|pointing|pointed|looking|face)
      | (which|what) (way|direction) <minor>~ (heading|headed|walking|going) <end>
      | compass | {compassDirection} or (south|west|north|east)
      | (where|which way) is {compassDirection} <end>`,
    'Is this {quotedStreet}?': `((am I|are we) [still] (on|in|at)|<iAm> [still] (on|in)
        |is this [still]|this still) {quotedStreet}`,
    'Describe this intersection': `(<question>|layout|shape|form|<not> understand)
        & <junction>`,
    'What’s the next intersection?': `(next|coming [up]|upcoming|ahead|comes
        |approaching) & <junction>
      | (next|upcoming) <street> [that crosses] <end>
      | (what|which) <street> & (next|coming|ahead|approaching|about to _)`,
    'Describe this crossing': `(<question>|like) & [next] [zebra] (crossing|crosswalk)
      | (crossing|crosswalk|cross) & (<crossingFeature>|lights|signals|beep|beeps
        |lanes|wide|controlled)
      | (<exists>|where's|does it have) <minor>~ <crossingFeature> <end>
      | many lanes`,
    'Where is the entrance?': `(<wh>|find|side|location|locate|looking for|describe|steps|stairs)
        & [front|main] (door|doors|entrance|entry|way in) [location] <end>
      | (where|how) <minor>~ (enter|(get|go) (in|inside)) <end>
      | <start> entrance <end>`,

    'Compare routes': `compare <minor>~ [routes|options|ways] <end>
      | difference & routes | which route is _
      | (other|another|different|alternative|alternate|all|possible|better)
        <minor>~ (routes|route|ways)
      | (another|different|better) way <end>
      | (what|which) <minor>~ (routes|ways|options|alternatives|choices) <minor>~
        [possible|available|getting there] <end>`,
    'Describe the route': `(many|any|number of|lots of|a lot of|are there|has|have
        |involve) [_] (crossings|crosswalks|stairs|steps|staircases|transfers|turns)
        <minor>~ [way|route|total|altogether] <end>
      | (crossings|stairs) how many | (many|any|main|busy|big) [_] <street> & cross
      | (describe|about|summary|overview|like) & (this|that|the) route <end>`,
    'Read the steps': `(read|list|hear|preview|through|all|every|full|whole|entire)
        <minor>~ [whole|full|entire] (steps|step|directions|turns|turn|instructions
        |instruction|route) [first|beforehand|before|from beginning to end] <end>
      | (through|read|tell) <minor>~ (whole way|all the way)
      | (step by step|turn by turn) <end>`,
    Start: `<start> (start|begin) <minor>~ [<journey>|way] <end>
      | (start|begin) (walking|guiding|taking) me
      | let's (go|roll|move|walk|head (out|off)|get (going|moving)|be off) <end>
      | lead on | ready when you are | (kick it off|fire it up) <end> | ready to (go|start|leave|roll|walk) <end>`,
    'What’s next?': `(what|where) <minor>~ next [move|turn|turning|instruction] <end>
      | next (turn|turning|instruction|direction|maneuver) <end>
      | (<wh>|do I|should I|must I) <minor>~ (turn [left|right|soon|next]
        |(take|hang|make) a (left|right)) <end>
      | (where|(which|what) (way|side)) & I <minor>~ go <end> | I go where | ((which|what) way|where to) [after (this|that)] <end>
      | what [do|should] I do <end> | left or right <end>
      | (keep|go|still|continue) [going] straight <end>
      | (right|correct) (way|direction|track) <end>`,
    'How far is it?': `how (far|much (further|farther|longer)|close) <end>
      | (how (far|long|much|many)|<start> (minutes|meters|distance|time|blocks))
        & (left|remaining|to go|more|missing|arrive|get there|to walk|more walking) <end>
      | (when|what time) <minor>~ (I|we) <minor>~ (arrive|get there|reach) <end>
      | will (I|we) (get there|arrive|make it) (by|before|in time|on time)
      | my eta | (nearly|almost) there <end> | (is it|it is|still) far <end>`,
    'I’m on the other side': `(other|opposite|wrong|far) (side|sidewalk|pavement|footpath)
        <minor>~ [<street>] <end>
      | I <minor>~ crossed <minor>~ [<street>] <end> | (switch|swap|change) sides
      | across the <street> <end>`,
    'I’m here': `<start> (I|we) <minor>~ (arrived|reached|made it|found it
        |got (here|there)|(am|are) (here|there)) <minor>~ [destination|place|door] <end>
      | # [finally] got here | here we are | this is the place`,
    'Not there yet': `(I|we|this) <minor>~ <not> <minor>~ [believe] <minor>~
        (arrived|arrive|reached|reach|there yet|got there|<iAm> there
        |[right] (place|building|spot|door|destination)) <end>
      | <start> not there <end> | wrong (building|door|address)`,
    Pause: `<start> pause <minor>~ [<journey>] <end>
      | (need|needs|take|taking|have|want|for) <minor>~ [quick|short] (break|rest|breather) <end>
      | (stop|stopping|hold|wait|hang on) [it|on|up] [for] (<shortTime>|small time)
      | catch my breath | <journey> on hold`,
    Resume: `<start> (resume|continue|unpause|carry on|go on|keep (going|guiding)
        |pick [it] [back] up) <minor>~ [<journey>] <end>
      | <journey> back on | back (to|on) the <journey> | start [it] (back up|[up] again) <end>
      | ready <minor>~ (continue|carry on|go again|move again|walk again)
      | <not> [want|need] [you] [to] (<stop>|<cancel>) <minor>~ <journey>`,
    // Each names the journey or the going, so that "cancel it" about a dinner suggests nothing.
    'End the journey': `<start> (<stop>|<cancel>|<finish>|get me out of|never mind|bail on|get rid of)
        [<the>|to] [whole|current|stupid|damn] <guidance> [needed] <end>
      | <start> (<stop>|<cancel>) [<the>] (last|current) <task> <end>
      | <not> guide me | (clear|cancel) (the|my) destination
      | # <guidance> (<stop>|<cancel>|off) <end>
      | I (know (my|the) way|can (take it|manage)) from here
      | <not> (need|want|worry about) <minor>~ [more] (directions|direction|guidance|navigation
        |route|guiding|guide me) [any more] <end>
      | <start> <not> [be] (going|want to go|want go) [there] (any more|after all)
      | <not> [want to] (going|go) [there] <end> & <start> <cancel> [<activity>] <end>
      | (changed my mind|forget it|never mind) & <not> going [there] <closing>~ #`,
  },
  phrases: {
    junction: "<intersection> | crossroad | roundabout | corner's | junction's",
    guidance: `navigation | nav | navigating | guidance | guiding | guide
      | directions | journey | route | (this|the) (trip|walk|travel|way)`,
  },
  slots: { quotedStreet: ['{street}'] },
};
