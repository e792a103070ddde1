import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/ui/Banner';
import { BrandMark } from '../../components/ui/BrandMark';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { maxFontScales, spacing, ThemeProvider, THEMES } from '../../components/ui/theme';
import { useSignIn } from '../../hooks/useSignIn';

interface SignInScreenProps {
  hasExpired: boolean;
}

/** Dark in both themes, like the splash screen that it follows. */
export function SignInScreen({ hasExpired }: SignInScreenProps) {
  const insets = useSafeAreaInsets();
  const { signIn, isSigningIn, errorMessage } = useSignIn();

  return (
    <ThemeProvider value={THEMES.dark}>
      <LinearGradient colors={THEMES.dark.gradients.signIn} locations={[0, 0.6, 1]} style={styles.screen}>
        <View style={styles.watermark}>
          <BrandMark size={540} strokeScale={0.17} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl },
          ]}
        >
          <View style={styles.brand}>
            <BrandMark size={100} />
            <Text role="heading" variant="display" maxFontSizeMultiplier={maxFontScales.compact}>
              Spokeday
            </Text>
            <Text color="neutral" style={styles.tagline}>
              {'Every repair, from collection to delivery.\nWith or without signal.'}
            </Text>
          </View>
          {errorMessage !== null && <Banner variant="error" message={errorMessage} />}
          {errorMessage === null && hasExpired && (
            <Banner variant="info" message="You were signed out. Sign in again, and any unsent changes will be sent." />
          )}
          <Button label="Sign in" isLoading={isSigningIn} onPress={signIn} />
        </ScrollView>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -180, right: -230, opacity: 0.1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  tagline: { textAlign: 'center' },
});
