import { useMember } from '../../contexts/AccountContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';
import { OtherProfile } from './components/OtherProfile';
import { OwnProfile } from './components/OwnProfile';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { userId } = route.params;
  const isOwn = useMember().id === userId;
  const closeScreen = useCloseScreen();
  return isOwn ? (
    <OwnProfile onBack={closeScreen} />
  ) : (
    <OtherProfile userId={userId} onBack={closeScreen} />
  );
}
