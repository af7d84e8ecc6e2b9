import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Banner,
  Button,
  Card,
  NumberedStep,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../../components';
import { formatCountdown } from '../../../domain';
import { useCountdown } from '../../../hooks/useCountdown';
import { useLinkCodeMutation, type LinkCodePlatform } from '../../../hooks/useVoiceLinks';
import { getErrorMessage } from '../../../services/api/errorMessages';
import { useCopyAction } from './useCopyAction';

const CODE_GROUP_LENGTH = 4;

const PLATFORM_STEPS: Record<LinkCodePlatform, string> = {
  alexa: 'In the Alexa app, find the skill Sorrel Kitchen and enable it.',
  google: 'In Gemini, open Connected Apps and connect Sorrel.',
};

interface LinkCodeCardProps {
  code: string;
  expiresAt: number;
  onRenew: () => void;
}

function LinkCodeCard({ code, expiresAt, onRenew }: LinkCodeCardProps) {
  const { isCopied, icon, copyText } = useCopyAction(code);
  const remainingMs = useCountdown(expiresAt);
  const isExpired = remainingMs === 0;

  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="card">Link code</Text>
        {isExpired ? (
          <Badge icon={Clock} tone="danger" label="Code expired" />
        ) : (
          <Badge icon={Clock} tone="success" label={`${formatCountdown(remainingMs)} left`} />
        )}
      </View>
      {isExpired ? (
        <Button size="medium" icon={RefreshCw} label="Get a new code" onPress={onRenew} />
      ) : (
        <>
          <View
            accessible
            role="img"
            aria-label={`Link code ${[...code].join(' ')}`}
            className="items-center rounded-input bg-primary-subtle py-3"
          >
            <Text variant="title" color="primary" maxFontSizeMultiplier={1.1} className="tracking-[2px]">
              {code.slice(0, CODE_GROUP_LENGTH)} {code.slice(CODE_GROUP_LENGTH)}
            </Text>
          </View>
          <Button size="medium" icon={icon} label={isCopied ? 'Copied' : 'Copy code'} onPress={copyText} />
          <Button
            variant="ghost"
            size="small"
            icon={RefreshCw}
            label="Get a new code"
            onPress={onRenew}
            className="-my-2"
          />
        </>
      )}
    </Card>
  );
}

export function LinkCodeSetup({ platform }: { platform: LinkCodePlatform }) {
  const { mutate, data, error } = useLinkCodeMutation();
  const requestCode = () => mutate(platform);
  useEffect(() => mutate(platform), [mutate, platform]);

  return (
    <>
      {data && <LinkCodeCard {...data} onRenew={requestCode} />}
      {error && (
        <Banner
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Get a code', onPress: requestCode }}
        />
      )}
      {!data && !error && (
        <SkeletonGroup label="Getting a code">
          <Card className="gap-3.5 p-4">
            <Skeleton className="my-1 h-4 w-1/3 rounded-full" />
            <Skeleton className="h-[61px] rounded-input" />
            <Skeleton className="h-11 rounded-full" />
            <Skeleton className="my-2 h-3 w-2/5 self-center rounded-full" />
          </Card>
        </SkeletonGroup>
      )}
      <NumberedStep number={1} text={PLATFORM_STEPS[platform]} />
      <NumberedStep number={2} text="Paste the code on the Sorrel page that opens." />
      <NumberedStep number={3} text="Come back here. This updates as soon as you're linked." />
    </>
  );
}
