import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timer } from '../../domain/focus/timer';
import type { FocusSession } from '../../domain/records/records';

export type TimerResult = Pick<Timer, 'studyBlock'> & { session: FocusSession };

type TimerState = {
  /** Running or paused. */
  activeTimer: Timer | null;
  /** What the last timer logged, until the user dismisses it. */
  result: TimerResult | null;
};

const initialState: TimerState = { activeTimer: null, result: null };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerChanged: (_, { payload }: PayloadAction<Timer>) => ({
      activeTimer: payload,
      result: null,
    }),
    timerFinished: (_, { payload }: PayloadAction<TimerResult>) => ({
      activeTimer: null,
      result: payload,
    }),
    timerCleared: () => initialState,
  },
});

export const { timerChanged, timerFinished, timerCleared } = timerSlice.actions;
