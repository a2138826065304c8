import { useState } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { FilterChipRow, Screen, ScreenHeader } from '../../design-system';
import type { ScreenProps } from '../../navigation/types';
import { ReportQueue } from './components/ReportQueue';
import { SuspensionList } from './components/SuspensionList';

const SECTIONS = [
  { value: 'reports', label: 'Open reports' },
  { value: 'suspensions', label: 'Suspended' },
] as const;

export function ModerationQueueScreen({ navigation }: ScreenProps<'ModerationQueue'>) {
  const [section, setSection] = useState<(typeof SECTIONS)[number]['value']>('reports');
  return (
    <Screen edges={['top']}>
      <ScreenHeader title="Moderation" onBack={navigation.goBack} />
      <OfflineBanner />
      <FilterChipRow options={SECTIONS} value={section} onChange={setSection} />
      {section === 'reports' ? <ReportQueue /> : <SuspensionList />}
    </Screen>
  );
}
