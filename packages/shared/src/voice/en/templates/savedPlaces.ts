import type { Grammar } from '../../types';
import { readDictation } from '../text/slotReaders';

export const savedPlaces = {
  intents: {
    save_place: [
      'save [<asLabel>] | (save|bookmark) <namedPlace> [<asLabel>]',
      '<save> (<placeReference>|{here}) [for later] [<asLabel>]',
      'drop a (pin|marker) {here} [<asLabel>]',
      '(<save>|add|put) <editedPlace> (to|in) <savedList> [<asLabel>]',
      `(set|make) (<placeReference>|{here}) [as] [my] {personalLabel}
        | set <namedPlace> as [my] {personalLabel}`,
    ],
    list_saved_places: [
      "(list|read|tell|what are|what's in) [me|out] [all] <savedList>",
      '(what|which) [places] (have I|did I|do I have) (save|saved)',
    ],
    list_recent_places: [
      `<ask> [<the>] (recents|recent (places|destinations))
        | where have I been (recently|lately)`,
    ],
    rename_place: [
      '(call|name|label) (it|that place|{here}) {label}',
      '(rename|change the name of) [<editedPlace>] [(to|as) {label}]',
    ],
    annotate_place: [
      `(add|leave|put|write|attach|make) [<the>|another] note <noteDetails>
        | annotate <editedPlace>`,
      [
        '(set|change|edit|update|replace) [<the>] note <noteDetails>',
        { value: 'replace' },
      ],
      [
        '(<delete>|clear) [<the>] note [(from|for|on|of) <editedPlace>]',
        { note: '' },
      ],
    ],
    delete_place: [
      `<delete> <editedPlace> [from <savedList>]
        | take <editedPlace> (off|out of) <savedList>
        | forget (<namedPlace>|{here}|<editedPlace> from <savedList>)`,
    ],
    undo: [
      `undo [<it>|[the|my] last (change|edit)]
        | (bring|put|change) it back | restore (it|that)`,
    ],
  },
  phrases: {
    save: 'save | bookmark | remember | favorite | mark | store',
    delete: 'delete | remove | erase | unsave | get rid of',
    savedList:
      '[<the>] (saved [places|locations|list]|places|favorites|bookmarks)',
    editedPlace: `<place> | {here}
      | [<the>] (saved place|place|favorite|bookmark)
        [[called|named] {destination}]`,
    asLabel:
      '(as|under|called|and (call|name) it) (my {personalLabel}|{label})',
    noteDetails: `[(to|for|on) <editedPlace>] [<saying> {note}]
      | (to|for|on) [the|my] {destination} {note}`,
    saying: 'saying [that] | (that|which) (says|reads) | to say | that',
  },
  slots: {
    label: [['...', text => ({ label: readDictation(text) })]],
    personalLabel: [['home | work', text => ({ label: readDictation(text) })]],
    note: [['...$', text => ({ note: readDictation(text) })]],
  },
} satisfies Grammar;
