import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useHaptics } from '@/components/use-haptics';
import { MiniPlayer } from '@/features/recitation/MiniPlayer';
import { createStylesHook } from '@/theme/theme-context';
import { RADIUS, SHADOW } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

const TAB_ICONS: Record<string, IconName> = { index: 'home', browse: 'auto-stories', favorites: 'favorite' };

/** Labelled tabs with a pill indicator, and the raised search circle. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const isTabHidden: Record<string, boolean> = {
    browse: useSetting('hideBrowse'),
    favorites: useSetting('hideFavorites'),
  };

  const tabs = state.routes.map((route, index) => {
    if (isTabHidden[route.name]) return null;
    const isSelected = state.index === index;
    const label = descriptors[route.key]?.options.title;
    const icon = TAB_ICONS[route.name];
    const color = isSelected ? 'accent' : 'textSecondary';

    function handlePress() {
      playHaptic('tap');
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}
      >
        {icon ? (
          <>
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
            </View>
            <AppText variant="smallLabel" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </>
        ) : (
          <View style={[styles.searchCircle, isSelected && styles.selectedSearchCircle]}>
            <Icon name="search" color={isSelected ? 'onAccent' : 'text'} size={28} />
          </View>
        )}
      </Touchable>
    );
  });

  return (
    <View style={styles.container}>
      <MiniPlayer />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {tabs}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { backgroundColor: colors.background },
  bar: { backgroundColor: colors.surfaceVariant },
  tabs: { width: '100%', maxWidth: 520, alignSelf: 'center', flexDirection: 'row', paddingHorizontal: 8 },
  tab: { flex: 1, minHeight: 70, alignItems: 'center', justifyContent: 'center', gap: 2 },
  // overflow keeps the radius when Android gives a view its first background color.
  indicator: { paddingHorizontal: 18, paddingVertical: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
  selectedIndicator: { backgroundColor: colors.accentContainer },
  searchCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  selectedSearchCircle: { backgroundColor: colors.accent },
}));
