import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';

import { Card } from './Card';
import { DividedList } from './DividedList';

/** A card of list rows. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, borderRadius: radii.control } });
