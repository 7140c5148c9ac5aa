import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/ChipGroup';
import { Header } from '@/components/Header';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { useHasLargeText } from '@/components/screenSize';
import { layout } from '@/theme';

import { equipmentLabels } from './equipmentLabels';
import { ExerciseCard } from './ExerciseCard';
import { exerciseGuides } from './exerciseGuides';
import type { Equipment } from './guides/guideContent';

type EquipmentFilter = Equipment | 'all';

const filterOptions: ChipOption<EquipmentFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'none', label: equipmentLabels.none },
  { value: 'chair', label: equipmentLabels.chair },
];

export function ExercisePickerScreen(): ReactNode {
  const [filter, setFilter] = useState<EquipmentFilter>('all');
  const cellWidth = useHasLargeText() ? '100%' : '50%';
  const guides = Object.values(exerciseGuides).filter(
    ({ equipment }) => filter === 'all' || equipment === filter,
  );

  return (
    <Screen header={<Header title="Pick an exercise" onBack={navigateBack} />}>
      <ChipGroup
        accessibilityLabel="Equipment"
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      <View style={styles.grid}>
        {guides.map((guide) => (
          <View key={guide.exercise} style={[styles.cell, { width: cellWidth }]}>
            <ExerciseCard guide={guide} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -layout.cardGap / 2 },
  cell: { padding: layout.cardGap / 2 },
});
