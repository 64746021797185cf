/** The value of an imported sound file. */
export type AudioAsset = number;

/** Every method is a no-op once the playback has ended. */
export interface Playback {
  pause(): void;
  resume(): void;
  /** Ends the playback and releases its player. */
  stop(): void;
  setVolume(volume: number): void;
}

/** `volume` ranges from 0 to 1 and defaults to 1. */
export interface Audio {
  playLoop(asset: AudioAsset, volume?: number): Playback;
  playOnce(asset: AudioAsset, volume?: number): Playback;
}
