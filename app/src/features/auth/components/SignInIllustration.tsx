import type { Model } from '@label-designer/generator/model/model';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTemplateThumbnail } from '../../gallery/templateThumbnails';
import { ModelThumbnail } from '../../thumbnail/ModelThumbnail';
import { Thumbnail } from '../../thumbnail/Thumbnail';

const MAX_HEIGHT = 176;
/** The height that the header and the form need, so that a small phone shows them without scrolling. */
const FORM_HEIGHT = 570;
const MIN_HEIGHT = 80;

/** The user's own `model`, or a template if Sign-in was not opened from the Editor. */
export function SignInIllustration({ model }: { model: Model | null }) {
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height - FORM_HEIGHT);
  if (height < MIN_HEIGHT) return null;
  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      {model ? (
        <ModelThumbnail model={model} hasBackground={false} style={styles.picture} />
      ) : (
        <Thumbnail source={getTemplateThumbnail('keychain')} style={styles.picture} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', marginTop: -8, marginBottom: -12 },
  picture: { height: '100%', aspectRatio: 5 / 4 },
});
