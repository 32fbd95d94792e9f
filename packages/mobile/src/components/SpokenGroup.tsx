import { View, type ViewProps } from 'react-native';

interface SpokenGroupProps extends ViewProps {
  label: string;
}

/** Makes its children one focus stop that is read as `label`. It must not contain a control. */
export function SpokenGroup({ label, ...viewProps }: SpokenGroupProps) {
  return <View {...viewProps} accessible role="group" aria-label={label} />;
}
