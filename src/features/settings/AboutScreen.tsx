import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { SettingsSection } from '@/components/SettingsSection';
import { Sheet } from '@/components/Sheet';
import { StackScreen } from '@/features/screen-frame/StackScreen';
import { PAGE_COLUMN } from '@/theme/tokens';

import handwritingLicense from '../../../assets/generated/handwriting-license.json';

function Entry({ title, children }: { title: string; children: string }) {
  return (
    <View style={styles.entry}>
      <AppText variant="button">{title}</AppText>
      <AppText variant="supporting" color="textSecondary" selectable>
        {children}
      </AppText>
    </View>
  );
}

export function AboutScreen() {
  const { t } = useLingui();
  const [isLicenseOpen, setIsLicenseOpen] = useState(false);
  const version = Constants.expoConfig?.version;
  return (
    <StackScreen overline={version ? t`Version ${version}` : t`Weibian`} title={t`About`}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="serifBody" fontSize={16}>
          {t`Weibian (韋編) is the leather cord that bound a bamboo book. Confucius is said to have read until it broke three times.`}
        </AppText>

        <SettingsSection title={t`Principles`}>
          <Entry title={t`Nothing leaves this device`}>
            {t`There is no account, network use, advertising or tracking. Your data goes elsewhere only when you export or share it, or in your phone’s own backup.`}
          </Entry>
          <Entry title={t`Study, not divination`}>
            {t`The Zhouyi is here as a Confucian text. Nothing in the app casts, predicts or advises.`}
          </Entry>
          <Entry title={t`Model-written study aids`}>
            {t`The modern Chinese, study English, English titles, introductions, anthology cards, readings, variant notes and glosses are model-written. No scholar has reviewed them, and they may contain mistakes.`}
          </Entry>
        </SettingsSection>

        <SettingsSection title={t`Sources`}>
          <Entry title={t`Classical text`}>
            {t`Thesaurus Linguae Sericae (TLS), CC BY-SA 4.0, with corrections. The classics themselves are in the public domain.`}
          </Entry>
          <Entry title={t`Verse-aligned English`}>
            {t`James Legge’s translations, in the public domain. Transcribed by Chinese Notes (CC BY-SA 3.0), which credits the Chinese Text Project, and by Project Gutenberg (no. 9394).`}
          </Entry>
          <Entry title={t`Old editions and commentaries`}>
            {t`Corrections and variants were checked against the Jingdian shiwen, the Sibu congkan and Siku quanshu editions and other witnesses, as transcribed by the Kanseki Repository.`}
          </Entry>
          <Entry title={t`Readings, scripts and dates`}>
            {t`Prepared with pinyin-pro (MIT), OpenCC (Apache 2.0) and Tyme (MIT).`}
          </Entry>
        </SettingsSection>

        <SettingsSection title={t`Licenses`}>
          <Entry
            title={t`Weibian`}
          >{t`The code is under the MIT License. The texts and study aids are under CC BY-SA 4.0.`}</Entry>
          <Entry title={t`Fonts and icons`}>
            {t`Noto Serif SC, Lora and Inter are under the SIL Open Font License 1.1. Material Icons are under the Apache License 2.0.`}
          </Entry>
          <Entry title={t`Handwriting recognition`}>
            {t`Its templates are derived from hanzi-writer-data and Make Me a Hanzi, which come from fonts by Arphic Technology.`}
          </Entry>
          <ListRow hasChevron label={t`Arphic Public License`} onPress={() => setIsLicenseOpen(true)} />
        </SettingsSection>
      </ScrollView>
      <Sheet isOpen={isLicenseOpen} onClose={() => setIsLicenseOpen(false)} title={t`Arphic Public License`}>
        <AppText variant="supporting" accessibilityLanguage="en">
          {`${handwritingLicense.notice}\n\n${handwritingLicense.text}`}
        </AppText>
      </Sheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...PAGE_COLUMN, paddingBottom: 32 },
  entry: { gap: 2, paddingVertical: 10 },
});
