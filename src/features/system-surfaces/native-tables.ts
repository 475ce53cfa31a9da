// The config plugins evaluate this file on its own, so it may import only types and the `msg` macro.
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/components/Icon';
import type { WidgetName } from '@/services/widgets';

export interface SystemAction {
  /** Stored in the `quickActions` setting, and part of the generated class names. */
  id: string;
  route: string;
  /** The Material icon, for Settings and Android. */
  icon: IconName;
  /** The SF Symbol, for iOS. */
  symbolName: string;
  title: MessageDescriptor;
}

/** The source of the controls, App Shortcuts, tiles and quick actions. iOS allows ten App Shortcuts. */
// prettier-ignore
export const SYSTEM_ACTIONS: SystemAction[] = [
  { id: 'today', route: '/today', icon: 'today', symbolName: 'calendar', title: msg`Today’s Classic` },
  { id: 'random', route: '/random', icon: 'shuffle', symbolName: 'shuffle', title: msg`Random passage` },
  { id: 'search', route: '/search', icon: 'search', symbolName: 'magnifyingglass', title: msg`Search` },
  { id: 'study', route: '/study', icon: 'school', symbolName: 'graduationcap', title: msg`Study` },
  { id: 'favorites', route: '/favorites', icon: 'favorite-border', symbolName: 'heart', title: msg`Favorites` },
  { id: 'recite', route: '/recite', icon: 'headphones', symbolName: 'headphones', title: msg`Recite` },
  { id: 'famousLines', route: '/famous-lines', icon: 'format-quote', symbolName: 'quote.opening', title: msg`Famous lines` },
  { id: 'excerpts', route: '/excerpts', icon: 'article', symbolName: 'doc.text', title: msg`Excerpts` },
  { id: 'browse', route: '/browse', icon: 'auto-stories', symbolName: 'books.vertical', title: msg`Browse` },
  { id: 'hunt', route: '/hunt', icon: 'manage-search', symbolName: 'text.magnifyingglass', title: msg`Hunt` },
];

/** Returns the name of the vector drawable that the Android plugin generates for `action`. */
export function getDrawableName(action: SystemAction): string {
  return `action_${action.id.toLowerCase()}`;
}

export const WIDGET_LABELS: Record<WidgetName, { title: MessageDescriptor; description: MessageDescriptor }> =
  {
    TodayWidget: { title: msg`Today’s Classic`, description: msg`The passage of the day, as on Home.` },
    FamousLineWidget: { title: msg`Famous lines`, description: msg`A well-known line, new each day.` },
    ProgressWidget: { title: msg`Study progress`, description: msg`Your streak and what is due for review.` },
    FavoritesWidget: {
      title: msg`Favorites`,
      description: msg`Your favorites or one list, in daily rotation.`,
    },
  };

export const SHORTCUT_PHRASE = msg({
  message: '{action} in {appName}',
  comment: 'Spoken to Siri, as in "Search in Weibian".',
});

export const SAVE_PHOTOS_REASON = msg`Weibian saves the cards that you make to your photos.`;
