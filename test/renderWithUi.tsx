import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { UiProvider } from '../components';
import { AdaptersContext } from '../contexts/AdaptersContext';
import { hideToast } from '../stores/toastStore';
import { createTestAdapters } from './createTestAdapters';

beforeEach(hideToast);

/** Renders `element` with the adapters, the UI providers and a navigation container. */
export function renderWithUi(element: ReactElement, { adapters = createTestAdapters() } = {}) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AdaptersContext.Provider value={adapters}>
      <UiProvider appearance="light">
        <NavigationContainer>{children}</NavigationContainer>
      </UiProvider>
    </AdaptersContext.Provider>
  );

  return { ...render(element, { wrapper }), adapters };
}
