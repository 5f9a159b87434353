import FileX from 'lucide-react-native/icons/file-x';
import { View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import type { ParseResult } from '../design/designJson';
import { DesignThumbnail } from './DesignThumbnail';
import { THUMBNAIL_STYLE } from './rowLayout';

/** The thumbnail of a design, or the tile of an unreadable one. */
export function RecordPicture({ parseResult }: { parseResult: ParseResult }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (parseResult.ok) return <DesignThumbnail design={parseResult.design} style={THUMBNAIL_STYLE} />;
  return (
    <View style={[THUMBNAIL_STYLE, styles.tile]}>
      <Icon icon={FileX} color={colors.secondaryText} size={26} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.field },
}));
