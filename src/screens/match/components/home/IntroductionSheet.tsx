import { StyleSheet } from 'react-native';
import { Button, Sheet, spacing, Text } from '../../../../design-system';
import { type Fact, FactRow } from '../FactRow';

const FACTS: Fact[] = [
  {
    icon: 'eye-off',
    pastel: 'purple',
    title: 'You’re both anonymous',
    detail: 'You get a new alias each time. They see only the interests you share.',
  },
  {
    icon: 'clock',
    pastel: 'blue',
    title: 'You have 15 minutes',
    detail: 'Quick yes-or-no questions help you get going.',
  },
  {
    icon: 'users',
    pastel: 'cyan',
    title: 'Reveal only if you both want to',
    detail: 'Two yeses and you keep talking. Otherwise the chat disappears.',
  },
  {
    icon: 'shield',
    pastel: 'pink',
    title: 'Be kind, stay safe',
    detail: 'No harassment, no sexual content. Leave, block or report at any time.',
  },
];

interface IntroductionSheetProps {
  isOpen: boolean;
  onAccept: () => void;
  onClose: () => void;
}

export function IntroductionSheet({ isOpen, onAccept, onClose }: IntroductionSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} contentStyle={styles.content}>
      <Text role="heading" variant="display">
        How it works
      </Text>
      {FACTS.map((fact) => (
        <FactRow key={fact.title} {...fact} />
      ))}
      <Button label="Find my match" onPress={onAccept} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  button: { marginTop: spacing.xs },
});
