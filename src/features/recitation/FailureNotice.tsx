import { useLingui } from '@lingui/react/macro';
import { Linking, Platform, ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useServices } from '@/services/services';
import { createStylesHook } from '@/theme/theme-context';
import { PAGE_COLUMN, RADIUS } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

import { useRecitationEngine } from './recitation-context';
import { getSpeechLanguage } from './recitation-script';
import { useVoiceInstructions } from './use-voice-instructions';

function openAndroidSpeechSettings(): void {
  // Some manufacturers do not export this screen.
  Linking.sendIntent('com.android.settings.TTS_SETTINGS').catch(() =>
    Linking.sendIntent('android.settings.SETTINGS'),
  );
}

export function FailureNotice({ failure }: { failure: 'noVoice' | 'speechFailed' }) {
  const styles = useStyles();
  const { t } = useLingui();
  const { audio } = useServices();
  const engine = useRecitationEngine();
  const instructions = useVoiceInstructions(getSpeechLanguage(useSetting('speechContent')));
  const hasNoVoice = failure === 'noVoice';
  return (
    <ScrollView style={styles.container} contentContainerStyle={PAGE_COLUMN}>
      <View role="alert" style={styles.notice}>
        <AppText variant="cardTitle">
          {hasNoVoice ? instructions.title : t`Speech is not responding.`}
        </AppText>
        <AppText variant="supporting" color="textSecondary">
          {hasNoVoice
            ? instructions.steps
            : t`If trying again does not help, restart Weibian. Your queue is saved.`}
        </AppText>
        <View style={styles.buttons}>
          {hasNoVoice && Platform.OS === 'android' && (
            <Button variant="text" label={t`Open speech settings`} onPress={openAndroidSpeechSettings} />
          )}
          {!hasNoVoice && (
            <Button variant="text" label={t`Restart Weibian`} onPress={() => audio.restartApp()} />
          )}
          <Button label={t`Try again`} onPress={() => engine.play()} />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 0, marginVertical: 8 },
  notice: { gap: 6, padding: 16, borderRadius: RADIUS.card, backgroundColor: colors.surfaceVariant },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: 4 },
}));
