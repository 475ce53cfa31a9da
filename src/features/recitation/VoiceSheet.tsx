import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadioRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { useUpdateSettings } from '@/components/use-user-write';
import { useSetting } from '@/user-data/settings-store';

import { getSpeechLanguage } from './recitation-script';
import { useVoiceOptions } from './use-playback-labels';
import { useVoiceInstructions } from './use-voice-instructions';

function VoiceList() {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const voiceId = useSetting('voiceId');
  const voices = useVoiceOptions();
  const { title, steps } = useVoiceInstructions(getSpeechLanguage(useSetting('speechContent')));
  if (!voices) return <Skeleton groupCount={1} />;

  const note = voices.length > 0 ? t`Only voices that work offline are listed.` : title;
  return (
    <>
      {voices.length > 0 && (
        <View role="radiogroup" aria-label={t`Voice`}>
          <RadioRow
            label={t`Default voice`}
            isSelected={!voices.some(({ id }) => id === voiceId)}
            onPress={() => updateSettings({ voiceId: null })}
          />
          {voices.map(({ id, ...labels }) => (
            <RadioRow
              key={id}
              {...labels}
              isSelected={id === voiceId}
              onPress={() => updateSettings({ voiceId: id })}
            />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.note}>{`${note} ${steps}`}</AppText>
    </>
  );
}

export function VoiceSheet(sheetProps: { isOpen: boolean; onClose(): void }) {
  const { t } = useLingui();
  return (
    <Sheet {...sheetProps} title={t`Voice`}>
      <VoiceList />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: 12 } });
