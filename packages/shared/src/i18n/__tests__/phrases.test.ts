import { describe, expect, it } from 'vitest';
import { formatPhrase } from '../phrases';

describe('formatPhrase', () => {
  it('fills every placeholder', () => {
    const text = formatPhrase('{{action}} onto {{name}}.', {
      action: 'Turn left',
      name: 'Mill Lane',
    });

    expect(text).toBe('Turn left onto Mill Lane.');
  });

  it('does not read placeholders in a value', () => {
    const text = formatPhrase('{{name}}: {{count}}', {
      name: '{{count}} $& Bar',
      count: 2,
    });

    expect(text).toBe('{{count}} $& Bar: 2');
  });
});
