import { useState } from 'react';
import type { SheetAction } from '../../design-system';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';
import { SafetyMenu } from './SafetyMenu';
import { getTargetId, type SafetyTarget } from './safetyTarget';

export type { SafetyTarget };
export type SafetyStep = 'menu' | 'report' | 'block';

interface SafetySheetProps {
  /** The sheet is open while this is not null. */
  target: SafetyTarget | null;
  onClose: () => void;
  initialStep?: SafetyStep;
  /** The caller's own rows, listed before Mute, Report and Block. */
  actions?: readonly SheetAction[];
  /** Called after a block, also one made with a report. */
  onBlocked?: () => void;
}

/** Mute, report and block, for every place where another person appears. */
export function SafetySheet({ target, ...props }: SafetySheetProps) {
  return target && <SafetySteps key={getTargetId(target)} target={target} {...props} />;
}

function SafetySteps({
  initialStep = 'menu',
  actions = [],
  onBlocked,
  ...stepProps
}: SafetySheetProps & { target: SafetyTarget }) {
  const [step, setStep] = useState(initialStep);
  switch (step) {
    case 'menu':
      return (
        <SafetyMenu
          {...stepProps}
          leadingActions={actions}
          onReport={() => setStep('report')}
          onBlock={() => setStep('block')}
        />
      );
    case 'report':
      return <ReportSheet {...stepProps} onBlocked={onBlocked} />;
    case 'block':
      return <BlockSheet {...stepProps} onBlocked={onBlocked} />;
  }
}
