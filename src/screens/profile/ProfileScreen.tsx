import { useMember } from '../../contexts/AccountContext';
import type { ScreenProps } from '../../navigation/types';
import { OtherProfile } from './components/OtherProfile';
import { OwnProfile } from './components/OwnProfile';

export function ProfileScreen({ navigation, route }: ScreenProps<'Profile'>) {
  const { userId } = route.params;
  const isOwn = useMember().id === userId;
  const goBack = () => navigation.goBack();
  return isOwn ? <OwnProfile onBack={goBack} /> : <OtherProfile userId={userId} onBack={goBack} />;
}
