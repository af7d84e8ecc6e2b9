import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';

interface ExpiredLinkBannerProps {
  accountRef: string;
  onLeave?: () => void;
  className: string;
}

export function ExpiredLinkBanner({ accountRef, onLeave, className }: ExpiredLinkBannerProps) {
  const navigation = useNavigation();

  function openLinkForm() {
    onLeave?.();
    navigation.navigate('LinkOvens', { address: accountRef });
  }

  return (
    <Banner
      tone="warning"
      title="Oven link expired"
      message="It needs a new token."
      action={{ label: 'Re-link', onPress: openLinkForm }}
      className={className}
    />
  );
}
