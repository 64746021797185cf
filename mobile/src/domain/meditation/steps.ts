import { calculateTimelineSeconds, getSegmentAt, type Segment } from '../relaxation/timeline';
import { SECONDS_PER_MINUTE } from '../time/seconds';
import { GUIDES, type GuideId } from './guides';

/** Long enough for the longest text of any language and a pause after it. */
export const MIN_STEP_SECONDS = 15;

/** Makes a step without a text in the `meditation` namespace a type error. */
type StepTextKey = {
  [Id in GuideId]: `guides.${Id}.steps.${keyof (typeof GUIDES)[Id]['steps'] & string}`;
}[GuideId];

export type Step = Segment & { textKey: StepTextKey };

export function calculateGuideSeconds(guideId: GuideId): number {
  return calculateTimelineSeconds(GUIDES[guideId].steps);
}

export function calculateGuideMinutes(guideId: GuideId): number {
  return calculateGuideSeconds(guideId) / SECONDS_PER_MINUTE;
}

/** Returns `null` when `offsetSeconds` is outside the guide. */
export function findStepAt(guideId: GuideId, offsetSeconds: number): Step | null {
  if (offsetSeconds < 0 || offsetSeconds >= calculateGuideSeconds(guideId)) return null;
  const segment = getSegmentAt<string>(GUIDES[guideId].steps, offsetSeconds);
  return { ...segment, textKey: `guides.${guideId}.steps.${segment.id}` as StepTextKey };
}

/** Resuming repeats the step's text, so this rewinds as far as the text needs to finish. */
export function calculateResumeSeconds(step: Segment, elapsedSeconds: number): number {
  return Math.min(elapsedSeconds, step.endSeconds - MIN_STEP_SECONDS);
}
