import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme/metrics';

/** A plain button under a field, aligned with the field's label. */
export function FieldLink(props: ComponentProps<typeof Button>) {
  return (
    <View style={styles.link}>
      <Button variant="plain" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -spacing.sm,
    marginLeft: -spacing.sm,
  },
});
