import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column, FormPage, Text } from '@/components';
import { SPACE } from '@/infrastructure/theme';
import { t } from '../../strings';

export function AuthPage({ children }: { children: ReactNode }) {
  return (
    <View role="main" style={{ flex: 1, paddingTop: useSafeAreaInsets().top }}>
      <FormPage>
        <Column gap="xs" style={styles.brand}>
          <Image
            source={require('../../../../../assets/icon.png')}
            style={styles.icon}
            aria-hidden
          />
          <Text role="heading" aria-level={1} variant="title" align="center">
            {t('appName')}
          </Text>
          <Text tone="muted" align="center">
            {t('tagline')}
          </Text>
        </Column>
        <Card>{children}</Card>
      </FormPage>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: 48, paddingBottom: SPACE.lg },
  icon: { width: 80, height: 80, borderRadius: 20, marginBottom: SPACE.md },
});
