import type { CSSProperties } from 'react';

const control: CSSProperties = {
  boxSizing: 'border-box',
  minWidth: 0,
  minHeight: 36,
  padding: '0 8px',
  border: 0,
  borderRadius: 10,
  font: '12px PlusJakartaSans-SemiBold',
  whiteSpace: 'nowrap',
};

/** The fakes stand in for system UI, so they use plain DOM styles and no theme tokens. */
export const fakeControlStyles = {
  backdrop: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    boxSizing: 'border-box',
    width: 248,
    display: 'flex',
    flexDirection: 'column',
    gap: 6,
    padding: 10,
    borderRadius: 16,
    background: '#2b2b2e',
    color: '#fff',
    font: '14px PlusJakartaSans-Regular',
    textAlign: 'center',
  },
  row: { display: 'flex', gap: 6 },
  button: { ...control, flex: '1 1 auto', background: '#4a4a4f', color: '#fff', cursor: 'pointer' },
  input: { ...control, flex: '1 1 auto', background: '#fff', color: '#1c1c1e', colorScheme: 'light' },
} satisfies Record<string, CSSProperties>;
