import { Stack } from '../../navigation/Stack';
import { AgeStepScreen } from './AgeStepScreen';
import { EditInterestsScreen } from './EditInterestsScreen';
import { InterestsStepScreen } from './InterestsStepScreen';
import { NameStepScreen } from './NameStepScreen';

export type OnboardingParamList = {
  OnboardingName: undefined;
  OnboardingAge: undefined;
  OnboardingInterests: undefined;
  EditInterests: undefined;
};

export function renderOnboardingScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="OnboardingName" component={NameStepScreen} />
      <Stack.Screen name="OnboardingAge" component={AgeStepScreen} />
      <Stack.Screen name="OnboardingInterests" component={InterestsStepScreen} />
    </Stack.Group>
  );
}

export function renderEditInterestsScreen() {
  return <Stack.Screen name="EditInterests" component={EditInterestsScreen} />;
}
