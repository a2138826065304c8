import { Stack } from '../../navigation/Stack';
import { SignInCodeScreen } from './SignInCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignInCode: { email: string };
};

export function renderAuthScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Group>
  );
}
