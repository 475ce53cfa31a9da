import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { SectionLabel } from './Screen';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
