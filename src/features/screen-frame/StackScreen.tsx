import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppBar, Screen, ScreenHeading } from '@/components/Screen';
import { MiniPlayer } from '@/features/recitation/MiniPlayer';

interface StackScreenProps {
  overline: string;
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs: back button, heading, content and the mini player. */
export function StackScreen({ overline, title, actions, children }: StackScreenProps) {
  return (
    <Screen>
      <AppBar actions={actions} />
      <ScreenHeading overline={overline} title={title} />
      <View style={styles.content}>{children}</View>
      <MiniPlayer />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
