import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListRow } from '@/components/ListRow';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl, type Option } from '@/components/SegmentedControl';
import { useSnackbar } from '@/components/Snackbar';
import { useUpdateSettings } from '@/components/use-user-write';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { useServices } from '@/services/services';
import { WIDGET_NAMES, type WidgetName, type WidgetSize } from '@/services/widgets';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';
import { getListSummaries } from '@/user-data/lists';
import { useSetting } from '@/user-data/settings-store';
import { useUserQuery } from '@/user-data/user-data-context';

import { WIDGET_LABELS } from '../native-tables';
import { useWidgetTimelines } from './use-widget-timelines';
import { LockScreenPreview, WidgetPreview } from './WidgetPreview';

type Placement = WidgetSize | 'lockScreen';

function WidgetListRow() {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const listId = useSetting('widgetListId');
  const lists = useUserQuery(['list'], ['widgetLists'], getListSummaries).data ?? [];
  return (
    <ChoiceRow
      icon="playlist-add-check"
      label={t`Passages to show`}
      value={lists.some(({ id }) => id === listId) ? listId : null}
      onChange={(widgetListId) => updateSettings({ widgetListId })}
      options={[
        { value: null, label: t`All favorites` },
        ...lists.map(({ id, name }) => ({ value: id, label: name })),
      ]}
    />
  );
}

function PinRow({ name }: { name: WidgetName }) {
  const { t } = useLingui();
  const { requestPin } = useServices().system.widgets;
  const showSnackbar = useSnackbar();
  if (!requestPin) return null;

  const pinWidget = async () => {
    const isRequested = await requestPin(name).catch(() => false);
    if (!isRequested) showSnackbar({ text: t`Touch and hold your home screen, then choose Widgets.` });
  };
  return <ListRow icon="add-to-home-screen" label={t`Add to home screen`} onPress={pinWidget} />;
}

function WidgetCard({ name, children }: { name: WidgetName; children: ReactNode }) {
  const styles = useStyles();
  const { t } = useLingui();
  return (
    <View style={styles.section}>
      <View>
        <AppText variant="cardTitle" role="heading">
          {t(WIDGET_LABELS[name].title)}
        </AppText>
        <AppText variant="supporting" color="textSecondary">
          {t(WIDGET_LABELS[name].description)}
        </AppText>
      </View>
      {children}
      <View>
        {name === 'FavoritesWidget' && <WidgetListRow />}
        <PinRow name={name} />
      </View>
    </View>
  );
}

function WidgetGallery() {
  const styles = useStyles();
  const { t } = useLingui();
  const { hasLockScreenWidgets } = useServices().system.widgets;
  const { timelines, queries } = useWidgetTimelines();
  const [placement, setPlacement] = useState<Placement>('medium');
  const placements: Option<Placement>[] = [
    { value: 'small', label: t({ message: 'Small', context: 'widget size' }) },
    { value: 'medium', label: t({ message: 'Medium', context: 'widget size' }) },
    { value: 'large', label: t({ message: 'Large', context: 'widget size' }) },
  ];
  if (hasLockScreenWidgets) placements.push({ value: 'lockScreen', label: t`Lock screen` });

  return (
    <StackScreen overline={t`Settings`} title={t`Widgets`}>
      <View style={styles.placements}>
        <SegmentedControl
          isCompact
          label={t`Widget size`}
          options={placements}
          value={placement}
          onChange={setPlacement}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {WIDGET_NAMES.map((name) => (
          <WidgetCard key={name} name={name}>
            <QueryState query={{ ...queries[name], data: timelines[name]?.[0] }} skeletonGroupCount={1}>
              {(entry) => (
                <View style={styles.stage}>
                  {placement === 'lockScreen' ? (
                    <LockScreenPreview entry={entry} />
                  ) : (
                    <WidgetPreview entry={entry} size={placement} />
                  )}
                </View>
              )}
            </QueryState>
          </WidgetCard>
        ))}
        {hasLockScreenWidgets && (
          <Card>
            <AppText variant="supporting" color="textSecondary">
              {t`To add a widget, touch and hold your home screen or lock screen, choose to edit it, and find Weibian. Small widgets also work in StandBy.`}
            </AppText>
          </Card>
        )}
      </ScrollView>
    </StackScreen>
  );
}

export function WidgetsScreen() {
  return useServices().isDesktop ? <NotFoundScreen /> : <WidgetGallery />;
}

const useStyles = createStylesHook((colors) => ({
  placements: { ...PAGE_COLUMN, paddingBottom: 8 },
  content: { ...PAGE_COLUMN, gap: 12, paddingTop: 12, paddingBottom: 32 },
  section: { gap: 10 },
  stage: {
    alignItems: 'center',
    padding: 8,
    borderRadius: RADIUS.sheet + 8,
    backgroundColor: colors.surfaceVariant,
  },
}));
