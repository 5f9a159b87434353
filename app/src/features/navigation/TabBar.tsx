import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Platform, View, type ViewProps } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MAX_CONTENT_WIDTH, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const TABS: { routeName: string; label: string; icon: LucideIcon }[] = [
  { routeName: 'index', label: 'Gallery', icon: LayoutGrid },
  { routeName: 'designs', label: 'My Designs', icon: FolderHeart },
  { routeName: 'account', label: 'Account', icon: CircleUserRound },
];

/** iOS ignores the roles `tablist` and `tab`, and only iOS accepts `tabbar`. */
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const selectedRouteName = state.routes[state.index].name;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === selectedRouteName;
          const tone = isSelected ? 'accent' : 'neutral';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon icon={icon} color={tones[tone].label} size={24} />
              <Text variant="tag" color={tone} maxFontSizeMultiplier={1.3} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: 6 },
}));
