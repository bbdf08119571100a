export interface ClickSound {
  /** False if the sound had to be downloaded and could not be. */
  loaded: Promise<boolean>;
  /** Sounds at once, even while the last click is still ringing. */
  play: () => void;
  release: () => void;
}

export interface TrainingAids {
  loadClick: () => ClickSound;
  /** Keeps the screen on until the returned function is called. */
  keepAwake: () => () => void;
}
