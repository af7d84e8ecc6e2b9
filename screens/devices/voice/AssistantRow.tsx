import Check from 'lucide-react-native/icons/check';
import { Badge, Row } from '../../../components';
import type { VoiceLink } from '../../../hooks/useVoiceLinks';
import { ASSISTANTS } from './assistants';

export function AssistantRow({ link, onPress }: { link: VoiceLink; onPress: () => void }) {
  const { name, summary, icon, tone } = ASSISTANTS[link.platform];
  const isLinked = link.linkedAt !== null;

  if (!link.isConfigured && !isLinked) {
    return <Row icon={icon} tone="neutral" title={name} subtitle="Not set up on this Sorrel server" />;
  }
  return (
    <Row
      icon={icon}
      tone={tone}
      title={name}
      subtitle={summary}
      badge={
        isLinked ? (
          <Badge tone="success" icon={Check} label="Linked" />
        ) : (
          <Badge tone="primary" label="Set up" />
        )
      }
      onPress={onPress}
    />
  );
}
