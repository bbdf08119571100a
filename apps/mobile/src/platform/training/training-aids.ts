import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { ClickSound, TrainingAids } from '../../ports/training-aids';
import click from './click.wav';
import { keepAwake } from './keep-awake';

const PLAYER_COUNT = 4;

/** A player must rewind before it sounds again, which takes time, so several take turns. */
function loadClick(): ClickSound {
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  const players = Array.from({ length: PLAYER_COUNT }, () =>
    createAudioPlayer(click, { keepAudioSessionActive: true }),
  );
  let turn = 0;

  return {
    loaded: Promise.resolve(true),
    play() {
      players[turn]?.play();
      turn = (turn + 1) % PLAYER_COUNT;
      // Android resumes a finished player when it rewinds, unless it is paused first.
      players[turn]?.pause();
      void players[turn]?.seekTo(0);
    },
    release() {
      for (const player of players) player.release();
    },
  };
}

export const trainingAids: TrainingAids = { loadClick, keepAwake };
