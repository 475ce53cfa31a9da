import { useLingui } from '@lingui/react/macro';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { AppBar } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSnackbar } from '@/components/Snackbar';
import { useUpdateSettings } from '@/components/use-user-write';
import { useTheme } from '@/theme/theme-context';
import { TABLET_MIN_WIDTH } from '@/theme/tokens';
import { useSetting } from '@/user-data/settings-store';

import { getReadingMode, hasVisibleLayer, MODE_LAYERS, type Layers, type ReadingMode } from './layers';
import type { OpenSheet } from './reader-sheet';
import { useLayers } from './use-layers';

/** Below this width the mode labels need the button's space; the menu has the same item. */
const MIN_TEXT_BUTTON_WIDTH = 360;

/** The app bar with the reading mode, and the layer toggles: beneath it, or beside it where they fit. */
export function ReaderToolbar({ openSheet }: { openSheet: OpenSheet }) {
  const { t } = useLingui();
  const layers = useLayers();
  const showPinyin = useSetting('showPinyin');
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const { width } = useWindowDimensions();
  const isSingleRow = width / useTheme().textScales.interface >= TABLET_MIN_WIDTH;

  function toggleLayer(name: keyof Layers) {
    const nextLayers = { ...layers, [name]: !layers[name] };
    if (hasVisibleLayer(nextLayers)) updateSettings(nextLayers);
    else showSnackbar({ text: t`Turn on another layer first.` });
  }

  const layerLabels: [keyof Layers, string][] = [
    ['showClassical', t`Classical`],
    ['showVernacular', t`Vernacular`],
    ['showEnglish', t`English`],
  ];

  const chips = (
    <>
      {layerLabels.map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          hasCheckMark={false}
          isSelected={layers[name]}
          onPress={() => toggleLayer(name)}
        />
      ))}
      <Chip
        label={t`Pinyin`}
        hasCheckMark={false}
        isSelected={showPinyin && layers.showClassical}
        disabled={!layers.showClassical}
        onPress={() => updateSettings({ showPinyin: !showPinyin })}
      />
    </>
  );

  return (
    <View style={styles.toolbar}>
      <AppBar
        actions={
          <>
            {width >= MIN_TEXT_BUTTON_WIDTH && (
              <IconButton
                icon="format-size"
                label={t`Text options`}
                onPress={() => openSheet({ kind: 'text' })}
              />
            )}
            <IconButton icon="more-vert" label={t`More`} onPress={() => openSheet({ kind: 'menu' })} />
          </>
        }
      >
        <View style={styles.controls}>
          <View style={styles.modes}>
            <SegmentedControl<ReadingMode>
              isCompact
              label={t`Reading mode`}
              value={getReadingMode(layers)}
              onChange={(mode) => updateSettings(MODE_LAYERS[mode])}
              options={[
                { value: 'bilingual', label: t`Bilingual` },
                { value: 'chinese', label: t`Chinese` },
                { value: 'english', label: t`English` },
              ]}
            />
          </View>
          {isSingleRow && chips}
        </View>
      </AppBar>
      {!isSingleRow && <ChipRow isCentered>{chips}</ChipRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  modes: { flex: 1, maxWidth: 250 },
});
