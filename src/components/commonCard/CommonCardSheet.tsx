import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Entrance, InterestChip, Sheet, spacing, Text } from '../../design-system';
import { useInterestCatalog } from '../../hooks/useInterestCatalog';
import { getSessionOptions } from '../../services/api/sessions';
import type { Schemas } from '../../services/api/types';
import { QueryState } from '../QueryState';
import { CommonCard } from './CommonCard';
import { CommonCardSkeleton } from './CommonCardSkeleton';
import { VisibilityNote } from './VisibilityNote';

const SPHERES_WIDTH = 150;

interface CommonCardSheetProps {
  sessionId: string;
  isOpen: boolean;
  onClose: () => void;
  /** The partner's real name, after a reveal. */
  partnerName?: string;
  /** Receives the chosen opening line after `onClose`. Without it the chips are not pressable. */
  onOpeningLine?: (text: string) => void;
}

/** The Common Card of a session, reopened from its chat or from the thread that it became. */
export function CommonCardSheet({ isOpen, ...contentProps }: CommonCardSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={contentProps.onClose}>
      <SheetContent {...contentProps} />
    </Sheet>
  );
}

function SheetContent({
  sessionId,
  onClose,
  partnerName,
  onOpeningLine,
}: Omit<CommonCardSheetProps, 'isOpen'>) {
  const sessionQuery = useQuery(getSessionOptions(sessionId));
  const { data: catalog } = useInterestCatalog();
  const [selectedInterestId, setSelectedInterestId] = useState<string | null>(null);
  const selectedInterest = catalog?.find(({ id }) => id === selectedInterestId);
  const offersOpeningLines = onOpeningLine !== undefined && catalog !== undefined;

  if (selectedInterest && onOpeningLine) {
    return (
      <OpeningLine
        interest={selectedInterest}
        onBack={() => setSelectedInterestId(null)}
        onChoose={() => {
          onClose();
          onOpeningLine(selectedInterest.openingLine);
        }}
      />
    );
  }

  return (
    <>
      <QueryState query={sessionQuery} skeleton={<CommonCardSkeleton />}>
        {(session) => (
          <>
            <CommonCard
              session={session}
              caption="Your Common Card with"
              partnerName={partnerName}
              spheresWidth={SPHERES_WIDTH}
              onInterestPress={
                offersOpeningLines ? ({ id }) => setSelectedInterestId(id) : undefined
              }
            />
            {session.state !== 'revealed' && <VisibilityNote session={session} />}
          </>
        )}
      </QueryState>
      <Button label="Back to chat" variant="secondary" onPress={onClose} />
    </>
  );
}

interface OpeningLineProps {
  interest: Schemas['CatalogInterest'];
  onChoose: () => void;
  onBack: () => void;
}

function OpeningLine({ interest, onChoose, onBack }: OpeningLineProps) {
  return (
    <>
      <Entrance style={styles.openingLine}>
        <InterestChip label={interest.name} category={interest.category} />
        <Text role="status" variant="question" align="center">
          {interest.openingLine}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          You can edit it before you send it.
        </Text>
      </Entrance>
      <Button label="Use this line" onPress={onChoose} />
      <Button label="Pick another interest" variant="secondary" onPress={onBack} />
    </>
  );
}

const styles = StyleSheet.create({
  openingLine: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
});
