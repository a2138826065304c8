import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormIntro } from '../../components/FormIntro';
import { LegalLink } from '../../components/LegalLink';
import { Button, Card, Checkbox, spacing, TextField } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { getErrorCodeText } from '../../services/api/errorMessages';
import { LIMITS } from '../../services/api/limits.generated';
import { getServerNow } from '../../services/realtime/serverClock';
import { extractDigits } from '../../utils/text';
import { type AgeStatus, BIRTH_YEAR_LENGTH, getAgeStatus } from './ageRule';
import { StepLayout } from './components/StepLayout';
import { updateDraft, useOnboardingDraft } from './onboardingDraft';

const YEAR_ERRORS: Partial<Record<AgeStatus, string>> = {
  implausible: 'That year doesn’t look right.',
  underage: `${getErrorCodeText('underage')} We hope to see you then.`,
};

export function AgeStepScreen({ navigation }: ScreenProps<'OnboardingAge'>) {
  const draft = useOnboardingDraft();
  const [currentYear] = useState(() => new Date(getServerNow()).getUTCFullYear());
  const ageStatus = getAgeStatus(draft.birthYearText, currentYear);
  const asksBirthday = ageStatus === 'needsConfirmation' || draft.isBirthdayRequested;
  const isAdult = asksBirthday ? draft.hasHadBirthday : ageStatus === 'adult';

  function changeBirthYear(text: string): void {
    updateDraft({
      birthYearText: extractDigits(text).slice(0, BIRTH_YEAR_LENGTH),
      hasHadBirthday: false,
      isBirthdayRequested: false,
    });
  }

  return (
    <StepLayout
      step={2}
      footer={
        <Button
          label="Continue"
          disabled={!isAdult || !draft.hasAcceptedTerms}
          onPress={() => navigation.navigate('OnboardingInterests')}
        />
      }
    >
      <FormIntro title={'What year\nwere you born?'}>
        Quindi is for adults. Nobody else ever sees this.
      </FormIntro>
      <View style={styles.group}>
        <TextField
          label="Birth year"
          placeholder="YYYY"
          icon="calendar"
          value={draft.birthYearText}
          onChangeText={changeBirthYear}
          error={YEAR_ERRORS[ageStatus]}
          inputMode="numeric"
          autoComplete="birthdate-year"
        />
        {asksBirthday && (
          <Checkbox
            label={`I’ve already had my ${LIMITS.minimumAgeYears}th birthday`}
            isChecked={draft.hasHadBirthday}
            onChange={(hasHadBirthday) => updateDraft({ hasHadBirthday })}
          />
        )}
      </View>
      <Card variant="surface" style={styles.terms}>
        <Checkbox
          label="I agree to the terms and will follow the community rules"
          isChecked={draft.hasAcceptedTerms}
          onChange={(hasAcceptedTerms) => updateDraft({ hasAcceptedTerms })}
        />
        <View style={styles.links}>
          <LegalLink label="Terms" document="terms" />
          <LegalLink label="Community rules" document="rules" />
          <LegalLink label="Privacy" document="privacy" />
        </View>
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  terms: { paddingBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: spacing.xxxl,
  },
});
