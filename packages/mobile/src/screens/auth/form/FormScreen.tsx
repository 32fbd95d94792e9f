import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { spacing } from '../../../theme/metrics';
import type { FormSubmission } from './useRequestForm';

export interface FormScreenProps {
  form: FormSubmission;
  title: string;
  subtitle?: ReactNode;
  submitLabel: string;
  secondaryAction?: ReactNode;
  /** For a form with no previous screen. It replaces the back button. */
  skipAction?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function FormScreen({
  form,
  title,
  subtitle,
  submitLabel,
  secondaryAction,
  skipAction,
  children,
}: FormScreenProps) {
  return (
    <Screen
      header={skipAction ? 'none' : 'form'}
      title={title}
      subtitle={subtitle}
    >
      {skipAction && (
        <View style={styles.title}>
          <Logo />
          <ScreenHeading style={styles.heading}>{title}</ScreenHeading>
          <AppText color="textSecondary">{subtitle}</AppText>
        </View>
      )}
      {children}
      {form.requestError ? (
        <Banner tone="danger" title={form.requestError} isAnnounced />
      ) : null}
      <View style={styles.actions}>
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        {secondaryAction}
        {skipAction && <Button variant="plain" {...skipAction} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.sm },
  heading: { marginTop: spacing.xs },
  actions: { gap: spacing.md, marginTop: 'auto', paddingTop: spacing.sm },
});
