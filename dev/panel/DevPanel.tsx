import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { devServices, fakes } from '../devServices';
import { DEV_SECTIONS } from './devSections';

function waitForDatabase(): Promise<void> {
  return devServices.database.runQuery((connection) => connection.execAsync('PRAGMA user_version'));
}

/** Emits a foreground event, on which the app re-reads the clock, the data and the permissions. */
async function refreshApp(): Promise<void> {
  fakes.appLifecycle.emitState(true);
  // The app runs a transaction and then a query. Each wait is queued behind one of them.
  await waitForDatabase();
  await waitForDatabase();
}

/** A tab inside the screen margin, where it covers no control. It opens the list of dev actions. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(action: () => unknown): Promise<void> {
    await action();
    await refreshApp();
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <ScrollView
      role="dialog"
      aria-label="Dev panel"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <DevButton label="Close" onPress={() => setIsOpen(false)} />
      {DEV_SECTIONS.map(({ title, getStatus, actions }) => (
        <View key={title} style={styles.section}>
          <Text style={styles.title}>
            {title} <Text style={styles.status}>{getStatus?.()}</Text>
          </Text>
          {Object.entries(actions).map(([label, action]) => (
            <DevButton key={label} label={label} onPress={() => runAction(action)} />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function DevButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    left: 0,
    width: 16,
    paddingVertical: 10,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    backgroundColor: '#39434E',
  },
  tabLabel: { color: 'white', fontSize: 9, fontWeight: '700', textAlign: 'center' },
  panel: { position: 'absolute', inset: 0, backgroundColor: '#171C22' },
  content: { gap: 16, paddingHorizontal: 16, paddingVertical: 56 },
  section: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', color: 'white', fontWeight: '700' },
  status: { color: '#B5C0CB', fontWeight: '400' },
  button: { padding: 10, borderRadius: 8, backgroundColor: '#39434E' },
  buttonLabel: { color: 'white', textAlign: 'center' },
});
