import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { goBack } from '../../../ui/goBack';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';

interface AuthScreenProps {
  illustration: ReactNode;
  title: string;
  description: ReactNode;
  backIcon?: LucideIcon;
  backLabel?: string;
  children: ReactNode;
}

const FORM_WIDTH = 460;

export function AuthScreen({
  illustration,
  title,
  description,
  backIcon,
  backLabel,
  children,
}: AuthScreenProps) {
  return (
    <Screen onBack={goBack} backIcon={backIcon} backLabel={backLabel} maxWidth={FORM_WIDTH}>
      <View style={styles.form}>
        {illustration}
        <View style={styles.heading}>
          <Text variant="largeTitle">{title}</Text>
          <Text color="secondary">{description}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  heading: { gap: 6, marginBottom: SPACING.xs },
});
