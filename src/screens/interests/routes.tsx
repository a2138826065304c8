import type { InterestCategory } from '../../design-system';
import { Stack } from '../../navigation/Stack';
import { InterestCategoryScreen } from './InterestCategoryScreen';
import { InterestScreen } from './InterestScreen';

export { InterestsScreen as InterestsTabScreen } from './InterestsScreen';

export type InterestsParamList = {
  Interest: { interestId: string };
  InterestCategory: { category: InterestCategory };
};

export function renderInterestsScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="Interest" component={InterestScreen} />
      <Stack.Screen name="InterestCategory" component={InterestCategoryScreen} />
    </Stack.Group>
  );
}
