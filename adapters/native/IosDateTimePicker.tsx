import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../dateTimePicker';
import { formatPickerValue, parsePickerValue } from './pickerValues';

/** iOS has no picker dialog, so this presents the inline picker in a sheet with system colours. */
export function IosDateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [draft, setDraft] = useState(() => parsePickerValue(mode, value));
  const insets = useSafeAreaInsets();
  const accentColor = PlatformColor('AccentColor');

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Button title="Cancel" color={accentColor} onPress={onCancel} />
          <Text role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Button
            title="Done"
            color={accentColor}
            onPress={() => onConfirm(formatPickerValue(mode, draft))}
          />
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          style={styles.picker}
          onValueChange={(_event, date) => setDraft(date)}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  header: { minHeight: 56, paddingHorizontal: 12, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600', color: PlatformColor('label') },
  picker: { alignSelf: 'center' },
});
