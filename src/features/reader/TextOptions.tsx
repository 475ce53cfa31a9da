import { useLingui } from '@lingui/react/macro';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SliderRow } from '@/components/SliderRow';
import { useUpdateSettings } from '@/components/use-user-write';
import { useCorpus } from '@/corpus/corpus-context';
import type { Script } from '@/corpus/types';
import { SettingSwitch } from '@/components/SettingSwitch';
import { FONT_SCALE_RANGE } from '@/user-data/settings';
import { useSetting } from '@/user-data/settings-store';

/** The reading options that the reader's sheet and Settings both show. */
export function TextOptions() {
  const { t } = useLingui();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SegmentedControl<Script>
        label={t`Chinese script`}
        value={useCorpus().script}
        onChange={(script) => updateSettings({ script })}
        options={[
          { value: 'traditional', label: t`Traditional` },
          { value: 'simplified', label: t`Simplified` },
        ]}
      />
      <SliderRow
        label={t`Type size`}
        value={useSetting('fontScale')}
        range={FONT_SCALE_RANGE}
        step={0.1}
        formatValue={(scale) => `${Math.round(scale * 100)}%`}
        onChange={(fontScale) => updateSettings({ fontScale })}
      />
      <SettingSwitch name="systemTextScaling" label={t`Follow system text size`} />
      <SettingSwitch
        name="showSpecialReadings"
        label={t`Mark special readings`}
        description={t`In color, where a character is not read as usual`}
      />
      <SettingSwitch
        name="showVariants"
        label={t`Mark variants`}
        description={t`A dotted line, where other editions differ`}
      />
    </>
  );
}
