import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';

interface ExpiredLinkBannerProps {
  accountRef: string;
  onNavigate?: () => void;
  className: string;
}

export function ExpiredLinkBanner({ accountRef, onNavigate, className }: ExpiredLinkBannerProps) {
  const navigation = useNavigation();

  function openLinkForm() {
    onNavigate?.();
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
