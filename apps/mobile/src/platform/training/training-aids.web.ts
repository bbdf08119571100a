import { Asset } from 'expo-asset';
import type { ClickSound, TrainingAids } from '../../ports/training-aids';
import click from './click.wav';
import { keepAwake } from './keep-awake';

/** Web Audio starts a decoded sound at once and lets clicks overlap; an audio element does neither. */
function loadClick(): ClickSound {
  const context = new AudioContext({ latencyHint: 'interactive' });
  let buffer: AudioBuffer | null = null;

  async function decode() {
    const response = await fetch(Asset.fromModule(click).uri);
    buffer = await context.decodeAudioData(await response.arrayBuffer());
  }

  return {
    loaded: decode().then(
      () => true,
      () => false,
    ),
    play() {
      // A browser keeps sound suspended until the first touch.
      if (context.state === 'suspended') void context.resume();
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    },
    release: () => void context.close(),
  };
}

export const trainingAids: TrainingAids = { loadClick, keepAwake };
