import { useState } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { fakeControlStyles as styles } from './fakeControlStyles';

export function FakeDateTimePicker({ mode, title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [draft, setDraft] = useState(value);

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div style={{ ...styles.backdrop, background: '#0007' }}>
        <div style={styles.panel}>
          <strong>{title}</strong>
          <input
            type={mode}
            aria-label={mode === 'date' ? 'Picker date' : 'Picker time'}
            style={styles.input}
            value={draft}
            onChange={(event) => setDraft(event.target.value)}
          />
          <div style={styles.row}>
            <button type="button" style={styles.button} onClick={onCancel}>
              Cancel
            </button>
            <button type="button" style={styles.button} disabled={!draft} onClick={() => onConfirm(draft)}>
              OK
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}
