import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { useServices } from '@/services/services';

import { STUDY_MODES, type StudyMode } from './exercises/exercise';
import type { UnitMaterial } from './exercises/study-material';
import { FOOTER_BUTTON_STYLE, FooterLayout } from './FooterLayout';
import { HeroCard } from './HeroCard';
import { LevelRow } from './LevelRow';
import { getMasteryLevel, type PassageMastery } from './mastery-rules';
import { SectionPicker } from './SectionPicker';
import { countUnitLines, type StudyScope } from './session-plan';
import { useStudyLabels } from './use-study-labels';

interface SessionSetupProps {
  /** Names a scope of several passages. */
  title: string;
  scope: StudyScope;
  materials: UnitMaterial[];
  masteryById: ReadonlyMap<string, PassageMastery>;
  mode: StudyMode;
  onChangeMode(mode: StudyMode): void;
  onChangeSection(paragraphIndex: number | undefined): void;
  onStart(): void;
}

export function SessionSetup(props: SessionSetupProps) {
  const { title, scope, materials, masteryById, mode } = props;
  const { t } = useLingui();
  const { isDesktop } = useServices();
  const { formatSource } = useCorpusLabels();
  const { modeLabels } = useStudyLabels();
  const [firstMaterial] = materials;
  if (!firstMaterial) return null;

  const { passage, lines } = firstMaterial;
  const count = scope.rangesById.size;
  const ranges = count === 1 ? scope.rangesById.get(passage.id) : undefined;
  const countLabel = t`${plural(count, { one: '# passage', other: '# passages' })}`;
  const lineCount = countUnitLines(materials.map(({ unit }) => unit));
  const lineCountLabel = t`${plural(lineCount, { one: '# line', other: '# lines' })}`;
  const modes = STUDY_MODES.filter((value) => value !== 'write' || !isDesktop);
  const modeDescriptions: Record<StudyMode, string> = {
    fade: t`Recite aloud while the characters fade, a quarter at a time, until none is left.`,
    fillIn: t`One character is missing from a line. Choose it from four.`,
    write: t`Write the missing character from memory, then compare it with the original.`,
    quiz: t`Say which line comes next, and which passage a line belongs to.`,
  };

  return (
    <FooterLayout
      footer={
        <Button
          label={t`Start`}
          trailingIcon="arrow-forward"
          onPress={props.onStart}
          style={FOOTER_BUTTON_STYLE}
        />
      }
    >
      <HeroCard classicId={passage.classicId} overline={ranges ? formatSource(passage) : countLabel}>
        <AppText variant="screenTitle" color="onHero" role="heading">
          {ranges ? passage.title.zh : title}
        </AppText>
        <AppText variant="quote" color="onHeroSecondary">
          {ranges ? passage.title.en : t`A few minutes at a time, weakest first.`}
        </AppText>
      </HeroCard>
      <SegmentedControl
        label={t`Study mode`}
        options={modes.map((value) => ({ value, label: modeLabels[value] }))}
        value={mode}
        onChange={props.onChangeMode}
      />
      <AppText variant="serifBody" color="textSecondary" align="center">
        {modeDescriptions[mode]}
      </AppText>
      {ranges && ranges.length > 1 && (
        <SectionPicker
          lines={lines}
          ranges={ranges}
          mastery={masteryById.get(passage.id)}
          paragraphIndex={scope.paragraphIndex}
          onChange={props.onChangeSection}
        />
      )}
      <View>
        <SectionLabel>{t`This session · ${lineCountLabel}`}</SectionLabel>
        <Card style={styles.units}>
          {materials.map(({ unit: { passageId, paragraphIndex }, ...material }) => (
            <LevelRow
              key={`${passageId}:${paragraphIndex}`}
              passage={material.passage}
              paragraphIndex={paragraphIndex}
              level={getMasteryLevel(masteryById.get(passageId), paragraphIndex)}
            />
          ))}
        </Card>
      </View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t`Score 90% or more to go up a level. Level 5 is mastered.`}
      </AppText>
    </FooterLayout>
  );
}

const styles = StyleSheet.create({ units: { paddingVertical: 6 } });
