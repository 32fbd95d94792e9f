import type { Grammar, Template } from '../../types';
import { readNumber, readTime } from '../text/slotReaders';

const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const times: Grammar = {
  phrases: {
    when: `[leaving|departing] (at|after|around|at about|at around) {time}
      | {arrival} [about|around] {time} | in {delay} | {day} | {dayPeriod}`,
    clockTime: `<hour> [<minute>|oh <digit>|(20|30|40|50) <digit>|o'clock]
      | <hourAndMinute>
      | <fractionalTime>`,
    fractionalTime: '(half [past]|[a] quarter (past|after|to)) <hour>',
    hour: /^([01]?\d|2[0-3])$/,
    minute: /^[0-5]\d$/,
    hourAndMinute: /^([01]?\d|2[0-3])[0-5]\d$/,
    digit: /^\d$/,
  },
  slots: {
    time: [
      ['<clockTime> [am|pm|a.m.|p.m.]', readTime],
      ['noon | midday', { time: '12:00' }],
      ['midnight', { time: '00:00' }],
    ],
    departure: [
      [
        '(leave|leaving|depart|departing) (at|after|around)',
        { isArrivalTime: false },
      ],
    ],
    /** Unlike a bare number, it cannot be a position in a list. */
    fullTime: [
      '{explicitTime}',
      ['<hour> <minute> | <fractionalTime>', readTime],
    ],
    /** Unlike "one eleven", it cannot be a line. */
    explicitTime: [
      ["<clockTime> (am|pm|a.m.|p.m.) | <hour> o'clock", readTime],
    ],
    forTime: [['for', { isArrivalTime: true }]],
    arrival: [
      [
        'by | before | (arriving|[to] arrive|[to] (be|get) there) (at|by|before)',
        { isArrivalTime: true },
      ],
    ],
    delay: [
      [
        '[about] <smallNumber> [<digit>] minutes',
        text => ({ delayMinutes: readNumber(text) }),
      ],
      [
        '[about] <smallNumber> (hour|hours)',
        text => ({ delayMinutes: readNumber(text) * 60 }),
      ],
      ['[about] half an hour', { delayMinutes: 30 }],
      ['[about] an hour', { delayMinutes: 60 }],
    ],
    day: [
      ['[for|later] today', { dayOffset: 0 }],
      ['[for] tomorrow', { dayOffset: 1 }],
      ['the day after tomorrow', { dayOffset: 2 }],
      ...WEEKDAYS.map((name, weekday): Template => [
        `[on|for|this|next] ${name}`,
        { weekday },
      ]),
    ],
    dayPeriod: [
      ['[this|in the] morning', { dayPeriod: 'morning' }],
      ['[this|in the] afternoon', { dayPeriod: 'afternoon' }],
      [
        '[this|in the] evening | [at] night | [for] tonight',
        { dayPeriod: 'evening' },
      ],
    ],
  },
};
