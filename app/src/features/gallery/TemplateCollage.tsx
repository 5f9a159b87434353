import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getTemplateThumbnail } from './templateThumbnails';

/** Three templates side by side: the illustration of an empty state. */
export function TemplateCollage() {
  return (
    <View aria-hidden style={styles.collage}>
      <Image source={getTemplateThumbnail('nameplate')} alt="" style={[styles.picture, styles.left]} />
      <Image source={getTemplateThumbnail('plant-label')} alt="" style={[styles.picture, styles.right]} />
      <Image source={getTemplateThumbnail('keychain')} alt="" style={[styles.picture, styles.front]} />
    </View>
  );
}

const styles = StyleSheet.create({
  collage: { width: '100%', maxWidth: 330, aspectRatio: 33 / 21 },
  picture: { position: 'absolute', aspectRatio: 5 / 4 },
  left: { width: '62%', left: '-3%', top: '-6%' },
  right: { width: '56%', right: '-8%', top: '-2%' },
  front: { width: '68%', left: '10%', top: '28%' },
});
