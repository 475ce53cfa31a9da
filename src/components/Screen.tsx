import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN } from '@/theme/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

/** Goes back, or to Home when the screen was opened by a link and has nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Shows a tab, closing any screens above the tabs instead of stacking a second set of tabs on them. */
export function openTab(route: '/browse' | '/favorites' | '/search'): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}

interface ScreenProps {
  children: ReactNode;
  /** A screen above the tab bar leaves the bottom inset to the bar. */
  isInTabs?: boolean;
}

/** The page background, inset from the status bar, cutouts and the home indicator. */
export function Screen({ children, isInTabs }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isInTabs ? 0 : bottom,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

interface AppBarProps {
  backIcon?: IconName;
  backLabel?: string;
  onBack?(): void;
  /** Fills the space between the back button and `actions`. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function AppBar({
  backIcon = 'arrow-back',
  backLabel,
  onBack = navigateBack,
  children,
  actions,
}: AppBarProps) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <View style={styles.appBar}>
      <IconButton icon={backIcon} label={backLabel ?? t`Back`} onPress={onBack} />
      <View style={styles.fill}>{children}</View>
      {actions}
    </View>
  );
}

interface ScreenHeadingProps {
  overline: string;
  title: string;
  actions?: ReactNode;
  /** A tab's first screen has no app bar above its heading. */
  isFirstElement?: boolean;
}

export function ScreenHeading({ overline, title, actions, isFirstElement }: ScreenHeadingProps) {
  const styles = useStyles();
  return (
    <View style={[styles.heading, isFirstElement && styles.firstHeading]}>
      <View style={styles.fill}>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText
          variant="screenTitle"
          role="heading"
          numberOfLines={3}
          fontSize={title.length > 20 ? 24 : undefined}
        >
          {title}
        </AppText>
      </View>
      {actions && <View style={styles.headingActions}>{actions}</View>}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="overline" color="accent" role="heading" style={useStyles().sectionLabel}>
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  appBar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8 },
  fill: { flex: 1 },
  heading: { ...PAGE_COLUMN, flexDirection: 'row', alignItems: 'center', paddingBottom: 10 },
  firstHeading: { paddingTop: 20 },
  headingActions: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  sectionLabel: { paddingTop: 20, paddingBottom: 8 },
}));
