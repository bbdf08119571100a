import { SESSION_LIMIT_SECONDS } from './session';

/** A session under way. */
export interface Practice {
  startedAt: number | null;
  seconds: number;
  clicks: number;
  treats: number;
  finished: boolean;
}

export interface PracticeEvent {
  kind: 'click' | 'add-treat' | 'remove-treat' | 'tick' | 'finish';
  at: number;
}

export const NOT_STARTED: Practice = {
  startedAt: null,
  seconds: 0,
  clicks: 0,
  treats: 0,
  finished: false,
};

/** Goes by the clock, not by counting ticks, which stop while the app is in the background. */
function advancedTo(at: number, practice: Practice): Practice {
  const elapsed = Math.floor((at - (practice.startedAt ?? at)) / 1000);
  if (practice.finished || elapsed <= practice.seconds) return practice;
  const seconds = Math.min(elapsed, SESSION_LIMIT_SECONDS);
  return { ...practice, seconds, finished: seconds === SESSION_LIMIT_SECONDS };
}

export function practiceAfter(before: Practice, { kind, at }: PracticeEvent): Practice {
  const practice = advancedTo(at, before);
  if (practice.finished) return practice;

  switch (kind) {
    case 'click':
      return { ...practice, startedAt: practice.startedAt ?? at, clicks: practice.clicks + 1 };
    case 'add-treat':
      return { ...practice, treats: practice.treats + 1 };
    case 'remove-treat':
      return { ...practice, treats: Math.max(0, practice.treats - 1) };
    case 'finish':
      return { ...practice, finished: true };
    case 'tick':
      return practice;
  }
}
