import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';

import { parseFilters, type FilterName } from './filters';

/** The filters live in the route, so a section opens with those of its classic. */
export function useFilters(): FilterName[] {
  return parseFilters(useLocalSearchParams<{ filters?: string }>().filters);
}

export function FilterChips() {
  const { t } = useLingui();
  const filters = useFilters();
  const options: [FilterName, string][] = [
    ['verse', t`Verse-aligned English`],
    ['variants', t`Has variants`],
    ['famous', t`Famous lines`],
  ];

  function toggleFilter(name: FilterName) {
    const nextFilters = filters.includes(name)
      ? filters.filter((other) => other !== name)
      : [...filters, name];
    router.setParams({ filters: nextFilters.join(',') });
  }

  return (
    <ChipRow>
      {options.map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          isSelected={filters.includes(name)}
          onPress={() => toggleFilter(name)}
        />
      ))}
    </ChipRow>
  );
}

export function NoFilterMatches() {
  const { t } = useLingui();
  return (
    <EmptyState
      character="空"
      message={t`No passage here matches these filters.`}
      action={{
        label: t`Clear filters`,
        icon: 'filter-alt-off',
        onPress: () => router.setParams({ filters: '' }),
      }}
    />
  );
}
