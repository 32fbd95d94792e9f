import type { Grammar } from '../../../types';

export const settingSuggestions: Grammar = {
  suggestions: {
    'Cane battery': `<caneWord> & (battery|charge|charged|charging|power|juice
        |connected|paired|status|dead|dying|working|disconnected|not (connected|working|<vibration>))
      | (did|has) <the> cane _`,
    'Pair my cane': `<caneWord> & (pair|pairing|connect|reconnect|link|sync
        |make connection|(hook|set) [it] up|bluetooth|add)`,
    'Unpair my cane': `<caneWord> & (unpair|disconnect|unlink|forget|<delete>)
        [<minor>~ pairing]`,
    'Test vibration': `(test|try|sample|trial|check|let me feel|demo) & <vibration>
      | (make it|give (me|it|<cane>) a) (buzz|vibrate) <end>`,
    'Stronger vibration': `(<vibration>|<caneWord>) & (stronger|harder|more strong
        |<tooMuch> (weak|faint|soft|light|gentle)|(<not>|barely|hardly) feel)
      | <vibration> & <more> | feel & stronger | (not|barely|hardly) feel it`,
    'Weaker vibration': `(<vibration>|<caneWord>) & (weaker|softer|gentler|lighter
        |<tooMuch> (strong|hard|intense|harsh|aggressive))
      | <vibration> & (<less>|too much)`,
    'Increase the obstacle range': `<detection> & (<more>|further|farther|sooner
        |earlier|longer|[more] far|too late)`,
    'Decrease the obstacle range': `<detection> & (<less>|shorter|shorten|close|closer|near
        |too (far|early|soon))
      | too sensitive | (<caneWord>|<vibration>) & (at|for) everything`,
    'Turn on standby': `<caneWord> & (awake|ready|standby|stay|<on>|work|working|active)
        & (lock|locked|locks|pocket|asleep|screen is off)
      | <on> & standby | <caneWord> & (awake|standby|sleep)`,
    'Turn off standby': '<off> & standby',

    'Turn on Explore': `<on> & (explore|exploring)
      | (tell|telling|<announce>|narrate|describe|say|know|hear) <minor>~
        [places|things|shops] <minor>~ (pass|passing|(walk|walking|go|going) (past|by))
        [them] [as (I|we) (go|walk)] <end>
      | (<announce>|narrate) & as (I|we) (go|walk)`,
    'Turn off Explore': `<off> & (explore|exploring|callouts|place announcements)
      | <off> (<announce>|(tell|telling) me) <minor>~ [every]
        (places|place|shops|shop|stores|store|everything|things)`,
    'Only announce {quotedGroups}': `(only|just) [<announce>|tell me about|want|do]
        {quotedGroups} & (<announce>|explore|exploring|say|hear|pass|tell)
      | (only|just) (<announce>|[want to] (care|hear|know) about|interested in) {quotedGroups}
      | (filter|limit|restrict) [explore|it] to {quotedGroups}`,
    'Stop announcing {quotedGroups}': `(<not> (care|want to hear|need to hear|need to know) about
        |<not> [_] <announce>|leave out|skip|ignore) [the] {quotedGroups}`,

    'Speak faster': `<speech> & (faster|quicker|more (quick|quickly|fast)|speed up
        |<tooMuch> (slow|slowly))
      | speed <minor>~ <speech> up`,
    'Speak slower': `<speech> & (slower|slowly|more slow|slow down
        |<tooMuch> (fast|quick|quickly))
      | # too fast | <not> keep up <end>`,
    'More detail': `(more|fuller|longer|extra|detailed) <detailWord> <minor>~ [[along the] way|walk] <end>
      | (in|full) detail <end> | more (verbose|detailed|descriptive)`,
    'Less detail': `(less|fewer|shorter|briefer|too (much|many)) <detailWord>
      | (<tooMuch>|less) (chatty|wordy|verbose|talkative)
      | (talk|talking|say|tell me) [quite] (so much|too much|less)
      | (just|only) the (essentials|basics|turns|important)
      | keep it (short|brief|simple)`,
    'Use {quotedUnits}': `(use|prefer|switch to|change to|give me|want|distances in
        |distance in|(it|me|that|everything|think) in) {quotedUnits}
        [(not|instead [of]|rather than) [_]] <end>`,
    'Speak through my screen reader': '<screenReader>',
    'Use your own voice': `(<off>|instead of) [using] <screenReader>
      | (own|built in|app|apps) voice | voice of the app`,
    'Change your voice': `(change|switch|another|other|different|new|male|female
        |mans|womans|<not> (like|understand)|hate) <minor>~ (voice|voices)`,
    'Turn on headset buttons': `<headphones> & (button|buttons|control|controls|remote)`,
    'Turn off headset buttons': `<off> & <headphones>
        & (button|buttons|control|controls|remote|mode)`,
    'Dark mode': `(screen|display|theme|colors|colours|background|mode)
        & (dark|darker|black|contrast|too (bright|glaring))
      | make it dark <end> | on black <end>`,
    'Light mode': '(theme|colors|colours|background) & (light|lighter|white)',
    'Avoid stairs': `(avoid|avoiding|no more|hate|away from|skip
        |<not> (want|do|use|manage|take|climb|like|give|send|route)) & (stairs|staircase|staircases)
      | (always|only) & (step free|ramps|elevators|lifts)`,
    'Allow stairs': `(stairs|steps) <minor>~ (fine|ok|no _|all right) <end>
      | (<not> mind|(fine|ok|cool|good) with|<not> care about|allow) & (stairs|steps)`,
    'Prefer signals': `(prefer|I like|rather|sooner|stick to|only|always|favor|prioritize)
        & (cross|crossing|crossings|crosswalks|intersections)
        & (lights|light|signals|signal)
      | (prefer|rather|use|want|via|only|stick to) & (traffic lights
        |(signalized|signaled|signalled|controlled|audible) (crossings|crosswalks|signals))`,
    'Don’t prefer signals': `(<not>|<off>) (worry|care|mind|need|bother|prefer|prioritize)
        & (signals|traffic lights|(signalized|controlled) crossings)`,
    'Set my pace to slow': `(I|<iAm>|my) <minor>~ ((walk|walking|pace)
        & (slow|slowly|slower)|slow walker)
      | (slow|slower) [walking] pace`,
    'Set my pace to fast': `(I|<iAm>|my) <minor>~ ((walk|walking|pace)
        & (fast|faster|quick|quickly|quicker|brisk|briskly)|(fast|quick) walker)`,
  },
  phrases: {
    caneWord: 'cane | (my|the) stick',
    vibration: `vibration | vibrations | vibrate | vibrates | vibrating | buzz
      | buzzes | buzzing | haptic | haptics`,
    detection: `sensitivity | sensitive | obstacle | obstacles | detection | the range
      | (warn|warns|warning) me
      | <caneWord> & (detect|see|warn|pick up|sense|range|look)`,
    speech: 'speak | speaking | speech | talk | talking | voice | you (are|go)',
    detailWord: `detail | details | information | info | explanation | instructions
      | announcements | description | descriptions | chatter | talking | prompts`,
    headphones: `headset | headphone | headphones | earphone | earphones | earbud
      | earbuds | airpods`,
  },
  slots: { quotedGroups: ['<groups>'], quotedUnits: ['{units}'] },
};
