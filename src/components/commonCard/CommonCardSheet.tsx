import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Entrance, radii, Sheet, Skeleton, spacing, Text } from '../../design-system';
import { useInterestCatalog } from '../../hooks/useInterestCatalog';
import { sessionQueryOptions } from '../../services/api/sessions';
import type { Schemas } from '../../services/api/types';
import { QueryState } from '../QueryState';
import { CommonCard } from './CommonCard';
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
      <CardContent {...contentProps} />
      <Button label="Back to chat" variant="secondary" onPress={contentProps.onClose} />
    </Sheet>
  );
}

function CardContent({
  sessionId,
  onClose,
  partnerName,
  onOpeningLine,
}: Omit<CommonCardSheetProps, 'isOpen'>) {
  const sessionQuery = useQuery(sessionQueryOptions(sessionId));
  const { data: catalog } = useInterestCatalog();
  const [selectedInterestId, setSelectedInterestId] = useState<string>();
  const selectedInterest = catalog?.find(({ id }) => id === selectedInterestId);
  const offersOpeningLines = onOpeningLine !== undefined && catalog !== undefined;

  function chooseOpeningLine(text: string): void {
    onClose();
    onOpeningLine?.(text);
  }

  return (
    <QueryState query={sessionQuery} skeleton={<CardSkeleton />}>
      {(session) => (
        <>
          <CommonCard
            session={session}
            caption="Your Common Card with"
            partnerName={partnerName}
            spheresWidth={SPHERES_WIDTH}
            onInterestPress={offersOpeningLines ? ({ id }) => setSelectedInterestId(id) : undefined}
          >
            {offersOpeningLines && (
              <OpeningLine interest={selectedInterest} onChoose={chooseOpeningLine} />
            )}
          </CommonCard>
          {session.state !== 'revealed' && !selectedInterest && (
            <VisibilityNote session={session} />
          )}
        </>
      )}
    </QueryState>
  );
}

interface OpeningLineProps {
  interest: Schemas['CatalogInterest'] | undefined;
  onChoose: (text: string) => void;
}

function OpeningLine({ interest, onChoose }: OpeningLineProps) {
  if (!interest) {
    return (
      <Text variant="caption" color="secondary" align="center">
        Tap an interest for an opening line.
      </Text>
    );
  }
  return (
    <Entrance key={interest.id}>
      <Card variant="surface" style={styles.openingLine}>
        <Text
          variant="caption"
          color="secondary"
          align="center"
        >{`Ask about ${interest.name}`}</Text>
        <Text aria-live="polite" variant="question" align="center">
          {interest.openingLine}
        </Text>
        <Button
          label="Use this line"
          icon="corner-down-left"
          onPress={() => onChoose(interest.openingLine)}
        />
      </Card>
    </Entrance>
  );
}

function CardSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={SPHERES_WIDTH} height={92} radius={radii.round} />
      <Skeleton width="55%" height={36} />
      <Skeleton width="65%" />
      <Skeleton width="85%" height={34} />
    </View>
  );
}

const styles = StyleSheet.create({
  openingLine: { gap: spacing.md },
  skeleton: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.lg },
});
