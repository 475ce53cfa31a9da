import { useLingui } from '@lingui/react/macro';

import { Chip, ChipGroup } from '@/components/Chip';
import { SwitchRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SliderRow } from '@/components/SliderRow';
import { useUpdateSettings } from '@/components/use-user-write';
import { PAUSE_SECONDS_RANGE, SPEECH_RATE_RANGE } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

import { formatRate, useContentLabels } from './use-playback-labels';

const CONTENTS = ['original', 'vernacular', 'english'] as const;

export function PlaybackOptionsSheet(sheetProps: { isOpen: boolean; onClose(): void }) {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  const contentLabels = useContentLabels();
  const parts = [
    { key: 'speakTitle', label: t`Title`, isSelected: useSetting('speakTitle') },
    { key: 'speakAuthor', label: t`Author`, isSelected: useSetting('speakAuthor') },
    {
      key: 'speakBody',
      label: t({ message: 'Body', context: 'main text of a passage' }),
      isSelected: useSetting('speakBody'),
    },
  ];
  const selectedPartCount = parts.filter((part) => part.isSelected).length;

  return (
    <Sheet {...sheetProps} title={t`Recitation options`} isContentDraggable={false}>
      <SegmentedControl
        label={t`Text to recite`}
        options={CONTENTS.map((value) => ({ value, label: contentLabels[value] }))}
        value={useSetting('speechContent')}
        onChange={(speechContent) => updateSettings({ speechContent })}
      />
      <SectionLabel>{t`Parts to recite`}</SectionLabel>
      <ChipGroup>
        {parts.map(({ key, label, isSelected }) => (
          <Chip
            key={key}
            label={label}
            isSelected={isSelected}
            disabled={isSelected && selectedPartCount === 1}
            onPress={() => updateSettings({ [key]: !isSelected })}
          />
        ))}
      </ChipGroup>
      <SliderRow
        label={t`Speed`}
        value={useSetting('speechRate')}
        range={SPEECH_RATE_RANGE}
        step={0.1}
        formatValue={formatRate}
        onChange={(speechRate) => updateSettings({ speechRate })}
      />
      <SliderRow
        label={t`Pause between passages`}
        value={useSetting('pauseSec')}
        range={PAUSE_SECONDS_RANGE}
        step={1}
        formatValue={(seconds) => t`${seconds} s`}
        onChange={(pauseSec) => updateSettings({ pauseSec })}
      />
      <SwitchRow
        label={t`Announce each line`}
        description={t`Sends the current line to your screen reader or braille display.`}
        value={useSetting('announceLines')}
        onChange={(announceLines) => updateSettings({ announceLines })}
      />
    </Sheet>
  );
}
