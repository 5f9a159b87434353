import { findTemplate } from '@label-designer/generator/design/templates';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useStores } from '../../AppContext';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import type { Draft } from './draft';
import { DraftThumbnail } from './DraftThumbnail';

const MAX_CARD_WIDTH = 420;
/** How much of the next card shows, as a sign that the strip scrolls. */
const NEXT_CARD_WIDTH = 40;

/** Offers to continue each unsaved draft, newest first. */
export const DraftStrip = observer(function DraftStrip() {
  const styles = useStyles();
  const drafts = useStores().editor.drafts.visibleDrafts;
  const availableWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const cardWidth = Math.min(MAX_CARD_WIDTH, availableWidth - (drafts.length > 1 ? NEXT_CARD_WIDTH : 0));
  if (drafts.length === 0) return null;
  return (
    <FlatList
      horizontal
      data={drafts}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
      renderItem={({ item }) => <DraftCard draft={item} width={cardWidth} />}
    />
  );
});

const DraftCard = observer(function DraftCard({ draft, width }: { draft: Draft; width: number }) {
  const styles = useStyles();
  const { editor } = useStores();
  const showToast = useToast();
  const { templateId, params } = draft.content;
  const name = draft.savedDesign?.name ?? findTemplate(templateId)?.name;
  const title = params.text.trim().replace(/\s+/g, ' ') || 'No text yet';
  const detail = [name, 'Unsaved'].filter(Boolean).join(' · ');

  function continueDraft() {
    editor.openDraft(draft);
    router.navigate('/editor');
  }

  function discardDraft() {
    editor.discardDraft(draft.id);
    showToast('Draft discarded', {
      kind: 'info',
      action: { label: 'Undo', onPress: () => editor.drafts.put(draft) },
    });
  }

  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        aria-label={`Continue your draft: ${title}, ${detail}`}
        onPress={continueDraft}
        style={styles.body}
      >
        <DraftThumbnail draft={draft} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="tag" color="accent">
            Continue your draft
          </Text>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton icon={X} label={`Discard draft: ${title}`} variant="plain" onPress={discardDraft} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  thumbnail: { width: 76, height: 60, borderRadius: RADIUS.sm },
  texts: { flex: 1, gap: 1 },
}));
