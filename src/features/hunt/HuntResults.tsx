import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip, ChipRow } from '@/components/Chip';
import type { Catalog } from '@/corpus/catalog';
import type { CharacterLine } from '@/corpus/character-lines';
import { useCorpus } from '@/corpus/corpus-context';
import type { Classic, ClassicId } from '@/corpus/types';
import { GroupActionButtons } from '@/features/navigation/GroupActions';
import { openPassage } from '@/features/navigation/routes';
import { ResultHeading } from '@/features/search/ResultHeading';
import { ResultList } from '@/features/search/ResultList';
import { ResultRow } from '@/features/search/ResultRow';
import { useCorpusLabels } from '@/i18n/corpus-labels';
import { GUTTER, PAGE_COLUMN } from '@/theme/tokens';

import { highlightLine, type HuntResult } from './hunt-character';

interface ClassicGroup {
  classic: Classic;
  lines: CharacterLine[];
}

type HuntItem = { kind: 'heading'; group: ClassicGroup } | { kind: 'line'; line: CharacterLine };

function groupByClassic({ classics, passagesById }: Catalog, lines: CharacterLine[]): ClassicGroup[] {
  return classics
    .map((classic) => ({
      classic,
      lines: lines.filter(({ passageId }) => passagesById.get(passageId)?.classicId === classic.id),
    }))
    .filter((group) => group.lines.length > 0);
}

function flattenGroups(groups: ClassicGroup[]) {
  const items = groups.flatMap((group): HuntItem[] => [
    { kind: 'heading', group },
    ...group.lines.map((line) => ({ kind: 'line', line }) as const),
  ]);
  return { items, headingIndexes: items.flatMap(({ kind }, index) => (kind === 'heading' ? index : [])) };
}

interface HuntResultsProps {
  character: string;
  result: HuntResult;
  catalog: Catalog;
  onScrollBeginDrag(): void;
}

export function HuntResults({ character, result, catalog, onScrollBeginDrag }: HuntResultsProps) {
  const { t, i18n } = useLingui();
  const { script } = useCorpus();
  const { localize, formatName, formatTitle } = useCorpusLabels();
  const [classicId, setClassicId] = useState<ClassicId>();
  const groups = useMemo(() => groupByClassic(catalog, result.lines), [catalog, result]);
  const { items, headingIndexes } = useMemo(
    () => flattenGroups(groups.filter(({ classic }) => !classicId || classic.id === classicId)),
    [groups, classicId],
  );
  const lineCount = items.length - headingIndexes.length;

  function getGroup() {
    const passageIds = items.flatMap((item) => (item.kind === 'line' ? item.line.passageId : []));
    return { title: character, passageIds: [...new Set(passageIds)] };
  }

  function renderItem({ item }: { item: HuntItem }) {
    if (item.kind === 'heading') {
      return (
        <ResultHeading title={formatName(item.group.classic.name)}>
          <AppText variant="label" color="textSecondary">
            {i18n.number(item.group.lines.length)}
          </AppText>
        </ResultHeading>
      );
    }
    const { passageId, lineIndex } = item.line;
    const passage = catalog.passagesById.get(passageId);
    return (
      <ResultRow
        {...highlightLine(item.line, result.forms, script)}
        caption={passage ? formatTitle(passage) : ''}
        onPress={() => openPassage(passageId, lineIndex)}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <Chip label={t`All`} isSelected={!classicId} onPress={() => setClassicId(undefined)} />
        {groups.map(({ classic, lines }) => (
          <Chip
            key={classic.id}
            label={`${localize(classic.name)} ${i18n.number(lines.length)}`}
            isSelected={classic.id === classicId}
            onPress={() => setClassicId(classic.id === classicId ? undefined : classic.id)}
          />
        ))}
      </ChipRow>
      <View style={styles.summary}>
        <AppText variant="cardTitle" aria-live="polite" style={styles.summaryText}>
          {t`${plural(lineCount, { one: `# line with ${character}`, other: `# lines with ${character}` })}`}
        </AppText>
        <GroupActionButtons getGroup={getGroup} />
      </View>
      <ResultList
        key={classicId}
        data={items}
        renderItem={renderItem}
        stickyHeaderIndices={headingIndexes}
        onScrollBeginDrag={onScrollBeginDrag}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { ...PAGE_COLUMN, flexDirection: 'row', alignItems: 'center', paddingRight: GUTTER / 2 },
  summaryText: { flex: 1 },
});
