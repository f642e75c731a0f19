import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

import { useSystemColors } from './systemColors';

interface Dialog<Result> {
  icon?: ReactNode;
  title: string;
  message: string;
  /** The first choice is drawn as the default. */
  choices: { label: string; result: Result }[];
}

const useDialogStore = create<{ dialog?: Dialog<() => void> }>(() => ({}));

/** Shows an imitation of a system alert, and resolves with the result of the pressed choice. */
export function showSystemDialog<Result>(dialog: Dialog<Result>): Promise<Result> {
  return new Promise((resolve) => {
    const choices = dialog.choices.map(({ label, result }) => ({ label, result: () => resolve(result) }));
    useDialogStore.setState({ dialog: { ...dialog, choices } });
  });
}

export function SystemDialog(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  const colors = useSystemColors();
  if (!dialog) return null;

  function handlePress(resolveChoice: () => void): void {
    useDialogStore.setState({ dialog: undefined });
    resolveChoice();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="alertdialog" aria-label={dialog.title} style={[styles.panel, { backgroundColor: colors.panel }]}>
        <View style={styles.header}>
          {dialog.icon}
          <Text style={[styles.title, { color: colors.text }]}>{dialog.title}</Text>
          <Text style={[styles.message, { color: colors.secondaryText }]}>{dialog.message}</Text>
        </View>
        {dialog.choices.map(({ label, result }, index) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => handlePress(result)}
            style={({ pressed }) => [
              styles.button,
              { backgroundColor: index === 0 ? colors.accent : colors.control, opacity: pressed ? 0.7 : 1 },
            ]}
          >
            <Text style={[styles.buttonLabel, { color: index === 0 ? 'white' : colors.text }]}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: 'rgba(0, 0, 0, 0.35)' },
  panel: { width: 284, gap: 8, padding: 14, borderRadius: 32, boxShadow: '0px 16px 48px rgba(0, 0, 0, 0.25)' },
  header: { alignItems: 'center', gap: 6, padding: 10 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  message: { maxWidth: '100%', fontSize: 14, lineHeight: 19, textAlign: 'center' },
  button: { alignItems: 'center', justifyContent: 'center', height: 46, borderRadius: 23 },
  buttonLabel: { fontSize: 16, fontWeight: '600' },
});
