import { useTabBarInset } from '../../design-system';
import { OwnProfile } from './components/OwnProfile';

export function YouTabScreen() {
  return <OwnProfile bottomInset={useTabBarInset()} />;
}
