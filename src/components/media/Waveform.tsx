import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../design-system';
import { LIMITS } from '../../services/api/limits.generated';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_PITCH = 5;

export function countWaveformBars(width: number): number {
  return Math.floor(width / BAR_PITCH);
}

interface WaveformProps {
  /** One for each bar. */
  levels: readonly number[];
  /** The fraction of the bars that is highlighted. */
  progress: number;
}

function drawBar(level: number, index: number): string {
  // Round caps add half of BAR_WIDTH at each end, so silence is a dot.
  const length = Math.max(0.1, (level / LIMITS.waveformMaxLevel) * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
}

/** Decorative level bars. Out of the layout flow, so the parent's width never depends on them. */
export function Waveform({ levels, progress }: WaveformProps) {
  const { colors } = useTheme();
  const bars = levels.map(drawBar);
  const highlightedCount = Math.round(progress * bars.length);
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <Svg width={bars.length * BAR_PITCH} height={HEIGHT} style={{ position: 'absolute' }}>
      <Path {...stroke} stroke={colors.accent} d={bars.slice(0, highlightedCount).join('')} />
      <Path {...stroke} stroke={colors.control} d={bars.slice(highlightedCount).join('')} />
    </Svg>
  );
}
