import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, StackScreen, useAnnouncement } from '../../components';

interface MessageLayoutProps extends ComponentProps<typeof EmptyState> {
  screenTitle: string;
  /** The buttons. */
  children: ReactNode;
}

/** A message that takes the place of the camera. */
export function MessageLayout({ screenTitle, children, ...stateProps }: MessageLayoutProps) {
  useAnnouncement(stateProps.title);

  return (
    <StackScreen title={screenTitle} backButton="close" footer={children}>
      <ScrollView tabIndex={0} contentContainerClassName="grow">
        <EmptyState {...stateProps} />
      </ScrollView>
    </StackScreen>
  );
}
