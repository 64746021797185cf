import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

const OUTPUT_DIRECTORY = 'mobile/assets/sounds';
const SAMPLE_RATE = 22_050;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_PEAK_DB = -3;
const MAX_SEAM_LEVEL_CHANGE_DB = 2;
const SEAM_WINDOW_SAMPLES = SAMPLE_RATE / 2;

/** Mono samples from -1 to 1. */
type Signal = number[];

/** A linear congruential generator that returns values from 0 to 1. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

function sampleSine(frequencyHz: number, seconds: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

function renderSignal(durationSeconds: number, getSample: (seconds: number) => number): Signal {
  return times(durationSeconds * SAMPLE_RATE, (index) => getSample(index / SAMPLE_RATE));
}

function renderNoise(durationSeconds: number, seed: number): Signal {
  const getRandom = createRandom(seed);
  return renderSignal(durationSeconds, () => getRandom() * 2 - 1);
}

function mixSignals(first: Signal, ...others: Signal[]): Signal {
  return first.map((sample, index) => sample + sumBy(others, (signal) => signal[index] ?? 0));
}

function applyEnvelope(signal: Signal, getGain: (seconds: number) => number): Signal {
  return signal.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

/** A one-pole filter. The first pass only settles its state, so that the result loops. */
function applyLowPass(signal: Signal, cutoffHz: number): Signal {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  const filterSample = (sample: number): number => (state += coefficient * (sample - state));
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

function applyBandPass(signal: Signal, lowCutoffHz: number, highCutoffHz: number): Signal {
  const lowPassed = applyLowPass(applyLowPass(signal, highCutoffHz), highCutoffHz);
  const invertedBass = applyLowPass(lowPassed, lowCutoffHz).map((sample) => -sample);
  return mixSignals(lowPassed, invertedBass);
}

/** The RMS level in decibels relative to full scale. */
function measureLevel(signal: Signal): number {
  return 10 * Math.log10(meanBy(signal, (sample) => sample ** 2));
}

function setLevel(signal: Signal, levelDb: number): Signal {
  const gain = 10 ** ((levelDb - measureLevel(signal)) / 20);
  return signal.map((sample) => sample * gain);
}

/** Short decaying tones at random times. One that passes the end continues at the start. */
function renderRaindrops(durationSeconds: number, dropsPerSecond: number, seed: number): Signal {
  const getRandom = createRandom(seed);
  const signal = renderSignal(durationSeconds, () => 0);
  times(durationSeconds * dropsPerSecond, () => {
    const startIndex = Math.floor(getRandom() * signal.length);
    const frequencyHz = 900 + getRandom() * 3200;
    const amplitude = getRandom() ** 3;
    const drop = renderSignal(
      0.02,
      (seconds) => sampleSine(frequencyHz, seconds) * Math.exp(-seconds * 700),
    );
    drop.forEach((sample, offset) => {
      const index = (startIndex + offset) % signal.length;
      signal[index] = (signal[index] ?? 0) + sample * amplitude;
    });
  });
  return signal;
}

function renderRain(): Signal {
  const durationSeconds = 24;
  return mixSignals(
    setLevel(applyBandPass(renderNoise(durationSeconds, 1), 500, 2600), 0),
    setLevel(applyBandPass(renderNoise(durationSeconds, 2), 70, 400), -5),
    setLevel(renderRaindrops(durationSeconds, 140, 3), -5),
  );
}

function renderWaves(): Signal {
  const durationSeconds = 32;
  const swellHz = 4 / durationSeconds;
  const getSwell = (seconds: number): number =>
    (0.5 + 0.5 * sampleSine(swellHz, seconds - 2)) ** 2 *
    (0.8 + 0.2 * sampleSine(1 / durationSeconds, seconds));
  const surf = applyBandPass(renderNoise(durationSeconds, 4), 80, 600);
  const foam = applyBandPass(renderNoise(durationSeconds, 5), 700, 2400);
  return mixSignals(
    setLevel(
      applyEnvelope(surf, (seconds) => 0.25 + getSwell(seconds)),
      0,
    ),
    setLevel(
      applyEnvelope(foam, (seconds) => 0.08 + getSwell(seconds - 1)),
      -6,
    ),
  );
}

/** An A major chord. Every frequency completes a whole number of cycles in the loop. */
function renderHum(): Signal {
  const durationSeconds = 16;
  const partials = [
    { frequencyHz: 110, amplitude: 1, beatCount: 1 },
    { frequencyHz: 165, amplitude: 0.7, beatCount: 2 },
    { frequencyHz: 220, amplitude: 0.7, beatCount: 3 },
    { frequencyHz: 275, amplitude: 0.4, beatCount: 1 },
    { frequencyHz: 330, amplitude: 0.35, beatCount: 2 },
    { frequencyHz: 440, amplitude: 0.18, beatCount: 3 },
  ];
  const chord = renderSignal(durationSeconds, (seconds) =>
    sumBy(partials, ({ frequencyHz, amplitude, beatCount }) => {
      const detunedHz = frequencyHz + beatCount / durationSeconds;
      return amplitude * (sampleSine(frequencyHz, seconds) + 0.3 * sampleSine(detunedHz, seconds));
    }),
  );
  return mixSignals(
    setLevel(chord, 0),
    setLevel(applyBandPass(renderNoise(durationSeconds, 6), 80, 450), -11),
  );
}

/** The inharmonic partials of a singing bowl, with a soft attack and a fade to silence. */
function renderBell(): Signal {
  const durationSeconds = 5;
  const attackSeconds = 0.012;
  const partials = [
    { frequencyHz: 523, amplitude: 1, decaySeconds: 1.7 },
    { frequencyHz: 525, amplitude: 0.35, decaySeconds: 2 },
    { frequencyHz: 1418, amplitude: 0.28, decaySeconds: 0.8 },
    { frequencyHz: 2694, amplitude: 0.07, decaySeconds: 0.35 },
  ];
  const tone = renderSignal(durationSeconds, (seconds) =>
    sumBy(
      partials,
      ({ frequencyHz, amplitude, decaySeconds }) =>
        amplitude * sampleSine(frequencyHz, seconds) * Math.exp(-seconds / decaySeconds),
    ),
  );
  return applyEnvelope(tone, (seconds) =>
    Math.min(seconds / attackSeconds, 1 - seconds / durationSeconds),
  );
}

function assertAtMost(name: string, value: number, maximum: number): void {
  if (!(value <= maximum))
    throw new RangeError(`${name} must be at most ${maximum}, received ${value}`);
  console.log(`${name}: ${Number(value.toFixed(4))} (maximum ${Number(maximum.toFixed(4))})`);
}

function checkPeak(name: string, signal: Signal): void {
  const peak = signal.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  assertAtMost(`${name} peak in dBFS`, 20 * Math.log10(peak), MAX_PEAK_DB);
}

/** The step from the last sample to the first must be an ordinary one, at an unchanged level. */
function checkSeam(name: string, signal: Signal): void {
  const steps = signal.map((sample, index) => Math.abs(sample - (signal.at(index - 1) ?? 0)));
  const rmsStep = 10 ** (measureLevel(steps) / 20);
  assertAtMost(`${name} seam step`, steps[0] ?? 0, 3 * rmsStep);

  const levelChangeDb =
    measureLevel(signal.slice(0, SEAM_WINDOW_SAMPLES)) -
    measureLevel(signal.slice(-SEAM_WINDOW_SAMPLES));
  assertAtMost(
    `${name} seam level change in dB`,
    Math.abs(levelChangeDb),
    MAX_SEAM_LEVEL_CHANGE_DB,
  );
}

/** 16-bit mono PCM. AAC and MP3 add padding, which is audible as a gap in a loop. */
function encodeWav(signal: Signal): Buffer {
  const dataBytes = signal.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVEfmt ', 8);
  buffer.writeUInt32LE(16, 16); // Format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write('data', 36);
  buffer.writeUInt32LE(dataBytes, 40);
  signal.forEach((sample, index) =>
    buffer.writeInt16LE(Math.round(sample * 0x7fff), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return buffer;
}

const SOUNDS = [
  { name: 'rain', renderSound: renderRain, levelDb: -27, isLoop: true },
  { name: 'waves', renderSound: renderWaves, levelDb: -26, isLoop: true },
  { name: 'hum', renderSound: renderHum, levelDb: -24, isLoop: true },
  { name: 'bell', renderSound: renderBell, levelDb: -25, isLoop: false },
];

async function main(): Promise<void> {
  const files = SOUNDS.map(({ name, renderSound, levelDb, isLoop }) => {
    const signal = setLevel(renderSound(), levelDb);
    checkPeak(name, signal);
    if (isLoop) checkSeam(name, signal);
    return { filePath: path.join(OUTPUT_DIRECTORY, `${name}.wav`), content: encodeWav(signal) };
  });
  assertAtMost(
    'total size in bytes',
    sumBy(files, ({ content }) => content.length),
    MAX_TOTAL_BYTES,
  );

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(files.map(({ filePath, content }) => writeFile(filePath, content)));
}

void main();
