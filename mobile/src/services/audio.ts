/** The value of an imported sound file. */
export type AudioAsset = number;

export interface Playback {
  /** Ends the playback and releases its player. It is a no-op once the playback has ended. */
  stop(): void;
}

export interface Audio {
  playLoop(asset: AudioAsset): Playback;
  playOnce(asset: AudioAsset): Playback;
}
