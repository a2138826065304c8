import { NotFoundState } from '../../../components/NotFoundState';

/** A block, a deletion and an unknown id must look the same. */
export function UnavailableProfile() {
  return (
    <NotFoundState
      icon="user-x"
      title="Profile unavailable"
      message="This person can’t be viewed right now."
    />
  );
}
