import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ScrollView, View } from 'react-native';
import { Banner, Button, SorrelLeaf, Text, useBottomInset } from '../../components';
import { useAuthMethods } from '../../hooks/useAuthMethods';
import { useSession } from '../../hooks/useSession';
import type { RootScreenProps } from '../../navigation/types';
import { WelcomeCollage } from './WelcomeCollage';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const methods = useAuthMethods();
  const isExpired = useSession((session) => session.isExpired);
  const bottomInset = useBottomInset();

  return (
    <ScrollView bounces={false} className="flex-1 bg-background" contentContainerClassName="grow">
      <WelcomeCollage />
      <View className="gap-2 px-5 pt-2" style={{ paddingBottom: bottomInset }}>
        <View className="flex-row items-center gap-1">
          <SorrelLeaf size={24} />
          <Text variant="section" color="primary" maxFontSizeMultiplier={1.3}>
            Sorrel
          </Text>
        </View>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          Cook what you already have.
        </Text>
        {isExpired ? (
          <Banner
            tone="info"
            className="mt-1"
            title="Your session has ended"
            message="Sign in again. Your unsent changes are safe."
          />
        ) : (
          <Text color="foreground-muted" className="max-w-72">
            One pantry, one list and one plan for everyone at home.
          </Text>
        )}
        <View className="gap-2.5 pt-3">
          <Button
            icon={Mail}
            label="Continue with email"
            onPress={() => navigation.navigate('EmailSignIn')}
          />
          {methods.phone && (
            <Button
              variant="secondary"
              icon={Smartphone}
              label="Continue with phone"
              onPress={() => navigation.navigate('PhoneSignIn')}
            />
          )}
        </View>
      </View>
    </ScrollView>
  );
}
