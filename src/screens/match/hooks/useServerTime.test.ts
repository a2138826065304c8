import { act, renderHook } from '@testing-library/react-native';
import { anchorServerClock } from '../../../services/realtime/serverClock';
import { useHasPassed, useRemainingSeconds } from './useServerTime';

const DEADLINE = '2030-01-01T12:15:00.000Z';

beforeEach(() => {
  jest.useFakeTimers();
  anchorServerClock('2030-01-01T12:00:00.000Z');
});
afterEach(() => jest.useRealTimers());

it('keeps counting when the phone’s clock changes mid-chat', () => {
  const { result } = renderHook(() => useRemainingSeconds(DEADLINE));

  jest.setSystemTime(new Date('2040-01-01'));
  act(() => jest.advanceTimersByTime(10_000));

  expect(result.current).toBe(890);
});

it('stops at zero', () => {
  const { result } = renderHook(() => useRemainingSeconds(DEADLINE));
  act(() => jest.advanceTimersByTime(1_000_000));
  expect(result.current).toBe(0);
});

it('reports a deadline as passed at the deadline, and renders only then', () => {
  const results: boolean[] = [];
  renderHook(() => results.push(useHasPassed(DEADLINE)));

  act(() => jest.advanceTimersByTime(899_999));
  act(() => jest.advanceTimersByTime(1));

  expect(results).toEqual([false, true]);
});
