import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  /** Adds a "Go back" button, for a screen that may fail again on every retry. */
  onBack?: () => void;
  children: ReactNode;
}

export function ErrorBoundary({ onBack, children }: ErrorBoundaryProps) {
  return (
    <ReactErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen>
          <ScrollView contentContainerClassName="grow">
            <EmptyState
              icon={CookingPot}
              title="Something went wrong"
              message="Sorrel couldn't show this screen. Everything you saved is still there."
              action={{ label: 'Try again', onPress: resetErrorBoundary }}
              secondaryAction={onBack && { label: 'Go back', onPress: onBack }}
            />
          </ScrollView>
        </Screen>
      )}
    >
      {children}
    </ReactErrorBoundary>
  );
}
