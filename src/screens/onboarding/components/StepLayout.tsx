import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../../components/OfflineBanner';
import {
  FormScrollView,
  Screen,
  ScreenHeader,
  spacing,
  StepIndicator,
} from '../../../design-system';

const STEP_COUNT = 3;

interface StepLayoutProps {
  step: number;
  footer: ReactNode;
  onBack?: () => void;
}

export function StepLayout({ step, footer, onBack, children }: PropsWithChildren<StepLayoutProps>) {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader onBack={onBack ?? (() => navigation.goBack())}>
        <StepIndicator currentStep={step} stepCount={STEP_COUNT} />
      </ScreenHeader>
      <OfflineBanner message="You’re offline. Your answers stay here until you’re back." />
      <FormScrollView footer={footer} contentStyle={styles.content}>
        {children}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
