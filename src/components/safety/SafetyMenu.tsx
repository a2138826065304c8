import { ActionSheet, type SheetAction, showToast } from '../../design-system';
import { setUserMuted } from '../../services/api/safety';
import type { Schemas } from '../../services/api/types';
import { PersonMenuHeading } from '../PersonMenuHeading';
import { getAnonymousPortrait } from '../portraits';
import { showErrorToast } from '../showErrorToast';
import { getTargetName, isTargetBlocked, type SafetyTarget } from './safetyTarget';

const REPORT_LABELS = {
  user: 'Report',
  session: 'Report',
  post: 'Report post',
  message: 'Report message',
};

interface SafetyMenuProps {
  target: SafetyTarget;
  leadingActions: readonly SheetAction[];
  onReport: () => void;
  onBlock: () => void;
  onClose: () => void;
}

/** Runs after the menu has closed, so a toast reports the outcome. */
function changeMute(person: Schemas['Person'], isMuted: boolean): void {
  setUserMuted(person.id, isMuted).then(
    () =>
      showToast({
        tone: 'success',
        message: `${isMuted ? 'Muted' : 'Unmuted'} ${person.name}.`,
        action: isMuted ? { label: 'Undo', onPress: () => changeMute(person, false) } : undefined,
      }),
    showErrorToast,
  );
}

function createMuteAction(person: Schemas['Person'], isMuted: boolean): SheetAction {
  return {
    label: isMuted ? 'Unmute' : 'Mute',
    description: `${isMuted ? 'Show' : 'Hide'} their posts and notifications`,
    icon: isMuted ? 'volume-2' : 'volume-x',
    pastel: 'orange',
    onPress: () => changeMute(person, !isMuted),
  };
}

export function SafetyMenu({
  target,
  leadingActions,
  onReport,
  onBlock,
  onClose,
}: SafetyMenuProps) {
  const name = getTargetName(target);
  const person = target.type === 'session' ? getAnonymousPortrait(name) : target.person;

  function listSafetyActions(): SheetAction[] {
    const actions: SheetAction[] = [];
    if (target.type === 'user' || target.type === 'post') {
      actions.push(createMuteAction(target.person, 'isMuted' in target && target.isMuted === true));
    }
    actions.push({
      label: REPORT_LABELS[target.type],
      description: 'They won’t know who reported',
      icon: 'flag',
      pastel: 'yellow',
      keepsSheetOpen: true,
      onPress: onReport,
    });
    if (!isTargetBlocked(target)) {
      actions.push({
        label: 'Block',
        description: 'You won’t see each other again',
        icon: 'slash',
        isDanger: true,
        keepsSheetOpen: true,
        onPress: onBlock,
      });
    }
    return actions;
  }

  const safetyActions = person.appearance === 'deleted' ? [] : listSafetyActions();
  return (
    <ActionSheet isOpen onClose={onClose} actions={[...leadingActions, ...safetyActions]}>
      <PersonMenuHeading person={person} />
    </ActionSheet>
  );
}
