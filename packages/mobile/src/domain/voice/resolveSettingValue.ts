/** Applies the `value` slot to a setting whose `options` are in ascending order. An unknown value changes nothing. */
export function resolveSettingValue<Option extends string | number>(
  options: readonly Option[],
  currentOption: Option,
  value: string | undefined
): Option {
  const currentIndex = options.indexOf(currentOption);
  switch (value) {
    case 'increase':
      return options[currentIndex + 1] ?? currentOption;
    case 'decrease':
      return options[currentIndex - 1] ?? currentOption;
    case 'minimum':
      return options[0];
    case 'maximum':
      return options[options.length - 1];
    default:
      return options.find(option => String(option) === value) ?? currentOption;
  }
}
