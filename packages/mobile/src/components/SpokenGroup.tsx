import { View, type ViewProps } from 'react-native';

/** Joins the non-empty `parts` with commas, which a screen reader renders as pauses. */
export function joinSpokenParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}

interface SpokenGroupProps extends ViewProps {
  label: string;
}

/** Makes its children one focus stop that is read as `label`. It must not contain a control. */
export function SpokenGroup({ label, ...viewProps }: SpokenGroupProps) {
  return <View {...viewProps} accessible role="group" aria-label={label} />;
}
