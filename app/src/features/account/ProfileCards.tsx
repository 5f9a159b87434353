import { splitGraphemes } from '@label-designer/generator/text/normalizeText';
import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import type { DesignLibrary } from '../designs/DesignLibrary';
import { formatCount } from '../../ui/formatCount';

export function GuestCard() {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Card style={styles.card}>
      <Profile
        avatar={<Icon icon={UserRound} color={tones.accent.label} size={24} />}
        title="You’re not signed in"
        description="Sign in to save designs, export files and sync between your devices."
      />
      <Button label="Sign in" onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

export const MakerCard = observer(function MakerCard({
  email,
  library,
}: {
  email: string;
  library: DesignLibrary;
}) {
  const styles = useStyles();
  const initial = (
    <Text role="none" variant="title" color="accent" maxFontSizeMultiplier={1.3}>
      {splitGraphemes(email)[0].toUpperCase()}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <Profile avatar={initial} title={email} description={describeLibrary(library)} />
    </Card>
  );
});

function Profile({ avatar, title, description }: { avatar: ReactNode; title: string; description: string }) {
  const styles = useStyles();
  return (
    <View style={styles.profile}>
      <View aria-hidden style={styles.avatar}>
        {avatar}
      </View>
      <View style={styles.texts}>
        <Text variant="headline">{title}</Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

function describeLibrary({ records, unsyncedCount }: DesignLibrary): string {
  const designs = records.length === 0 ? 'No saved designs' : formatCount(records.length, 'design');
  if (unsyncedCount > 0) return `${designs} · ${formatCount(unsyncedCount, 'change')} not synced`;
  return records.length === 0 ? designs : `${designs} · all synced`;
}

const useStyles = createThemedStyles(({ tones }) => ({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.tint,
  },
  texts: { flex: 1, gap: 2 },
}));
