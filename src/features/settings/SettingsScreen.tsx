import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceRow } from '@/components/ChoiceRow';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsSection } from '@/components/SettingsSection';
import { SettingSwitch } from '@/components/SettingSwitch';
import { useUpdateSettings } from '@/components/use-user-write';
import { useCatalog } from '@/corpus/corpus-context';
import { BackupSettings } from '@/features/backup/BackupSettings';
import { TextOptions } from '@/features/reader/TextOptions';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { SyncSettings } from '@/features/sync/SyncSettings';
import { SystemSettings } from '@/features/system-surfaces/SystemSettings';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { PAGE_COLUMN } from '@/theme/tokens';
import type { Settings } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

import { AccentPicker } from './AccentPicker';

function AppearanceSection() {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsSection title={t`Appearance`}>
      <View style={styles.firstControl}>
        <SegmentedControl<Settings['theme']>
          label={t`Theme`}
          value={useSetting('theme')}
          onChange={(theme) => updateSettings({ theme })}
          options={[
            { value: 'system', label: t`System` },
            { value: 'light', label: t`Light` },
            { value: 'dark', label: t`Dark` },
          ]}
        />
      </View>
      <AccentPicker />
      <ChoiceRow<Settings['uiLang']>
        icon="translate"
        label={t`Language`}
        value={useSetting('uiLang')}
        onChange={(uiLang) => updateSettings({ uiLang, script: 'automatic' })}
        options={[
          { value: 'system', label: t`System` },
          { value: 'en', label: 'English' },
          { value: 'zh-Hans', label: '简体中文' },
          { value: 'zh-Hant', label: '繁體中文' },
        ]}
      />
      <SettingSwitch name="hapticsOn" icon="vibration" label={t`Haptics`} />
      <SettingSwitch
        name="hideBrowse"
        icon="auto-stories"
        label={t`Hide the Browse tab`}
        description={t`It stays reachable from Home`}
      />
      <SettingSwitch
        name="hideFavorites"
        icon="favorite-border"
        label={t`Hide the Favorites tab`}
        description={t`It stays reachable from Home`}
      />
    </SettingsSection>
  );
}

function TodaySection() {
  const { t } = useLingui();
  const { localize } = useCorpusLabels();
  const updateSettings = useUpdateSettings();
  const classics = useCatalog().data?.classics ?? [];
  const poolOptions = [
    { value: null, label: t`All five classics` },
    ...classics.map(({ id, name }) => ({ value: id, label: localize(name) })),
  ];
  return (
    <SettingsSection title={t`Today’s Classic`}>
      <SettingSwitch name="todayFestival" icon="celebration" label={t`Follow lunar festivals`} />
      <SettingSwitch name="todaySolar" icon="wb-twilight" label={t`Follow solar terms`} />
      <SettingSwitch
        name="todaySeason"
        icon="eco"
        label={t`Follow the seasons`}
        description={t`Picks from passages that suit the season`}
      />
      <ChoiceRow
        icon="today"
        label={t`Daily passage from`}
        options={poolOptions}
        value={useSetting('dailyClassic')}
        onChange={(dailyClassic) => updateSettings({ dailyClassic })}
      />
      <ChoiceRow
        icon="shuffle"
        label={t`Random passage from`}
        options={poolOptions}
        value={useSetting('randomClassic')}
        onChange={(randomClassic) => updateSettings({ randomClassic })}
      />
    </SettingsSection>
  );
}

export function SettingsScreen() {
  const { t } = useLingui();
  return (
    <StackScreen overline={t`Weibian`} title={t`Settings`}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppearanceSection />
        <SettingsSection title={t`Reading`}>
          <View style={styles.firstControl}>
            <TextOptions />
          </View>
        </SettingsSection>
        <TodaySection />
        <SystemSettings />
        <SettingsSection title={t`Your data`}>
          <BackupSettings />
          <SyncSettings />
        </SettingsSection>
        <SettingsSection title={t`Weibian`}>
          <ListRow hasChevron icon="slideshow" label={t`Replay tour`} onPress={() => router.push('/tour')} />
          <ListRow
            hasChevron
            icon="info-outline"
            label={t`About`}
            description={t`Sources, licenses and privacy`}
            onPress={() => router.push('/about')}
          />
        </SettingsSection>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, marginTop: -12, paddingBottom: 32 },
  firstControl: { paddingTop: 10 },
});
