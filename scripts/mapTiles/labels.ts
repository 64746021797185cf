import escape from 'lodash/escape';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';
import sharp from 'sharp';
import { doBoxesOverlap, getBoundingBox, type Box } from '../../mobile/src/domain/map/boxes';
import type { Point } from '../../mobile/src/domain/map/projection';
import type { Shape } from './shapes';

export const LABEL_FONT = { family: 'Manrope', weight: 600, size: 10.5, lineHeight: 12.5 };

const FONT_PATH = require.resolve('@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf');
const LINE_PATTERN = /\S.{0,16}(?=\s|$)|\S+/g;
const LABEL_GAP = 12;
const MIN_LABELLED_AREA = 1100;
const MAX_STREET_BEND_RADIANS = 0.12;

export type Label = {
  kind: 'building' | 'park' | 'street';
  name: string;
  lines: string[];
  /** The text is centered in this box, which includes `LABEL_GAP`. */
  box: Box;
  angleDegrees: number;
  priority: number;
};

/** Passing `fontfile` also registers the font for the SVG renderer of this process. */
async function measureTextWidth(lines: string[]): Promise<number> {
  const font = `${LABEL_FONT.family} SemiBold ${LABEL_FONT.size}`;
  const text = { text: escape(lines.join('\n')), font, fontfile: FONT_PATH };
  return (await sharp({ text }).metadata()).width;
}

async function buildAreaLabels({ name, paths }: Shape, kind: Label['kind']): Promise<Label[]> {
  const points = paths.flat();
  const bounds = getBoundingBox(points);
  const area = bounds.width * bounds.height;
  if (area < MIN_LABELLED_AREA) return [];

  const lines = name.replace(/\s+\(.*\)$/, '').match(LINE_PATTERN) ?? [name];
  const textHeight = lines.length * LABEL_FONT.lineHeight;
  const box = {
    x: meanBy(points, 'x'),
    // The text starts below the center, because a room's marker extends upwards from there.
    y: meanBy(points, 'y') + textHeight / 2,
    width: (await measureTextWidth(lines)) + LABEL_GAP,
    height: textHeight + LABEL_GAP,
  };
  return [{ kind, name, lines, box, angleDegrees: 0, priority: area }];
}

function getDirection(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

function listStraightSegments(path: Point[]): { start: Point; end: Point }[] {
  const segments: { start: Point; end: Point }[] = [];
  path.forEach((end, index) => {
    const start = path[index - 1];
    if (!start) return;
    const previous = segments.at(-1);
    const isStraight =
      previous &&
      Math.abs(getDirection(previous.start, start) - getDirection(start, end)) <
        MAX_STREET_BEND_RADIANS;
    if (isStraight) previous.end = end;
    else segments.push({ start, end });
  });
  return segments;
}

async function buildStreetLabels({ name, paths }: Shape): Promise<Label[]> {
  const textWidth = await measureTextWidth([name]);
  return paths.flatMap(listStraightSegments).flatMap(({ start, end }) => {
    const { x, y, width, height } = getBoundingBox([start, end]);
    const length = Math.hypot(width, height);
    if (length < textWidth) return [];

    const box = {
      x,
      y,
      width: (width * textWidth) / length + LABEL_GAP,
      height: (height * textWidth) / length + LABEL_GAP,
    };
    const angleDegrees = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
    return [{ kind: 'street', name, lines: [name], box, angleDegrees, priority: length }];
  });
}

async function buildCandidates(shape: Shape): Promise<Label[]> {
  switch (shape.kind) {
    case 'building':
    case 'campusBuilding':
      return buildAreaLabels(shape, 'building');
    case 'park':
      return buildAreaLabels(shape, 'park');
    case 'mainRoad':
    case 'street':
    case 'serviceRoad':
      return buildStreetLabels(shape);
    default:
      return [];
  }
}

/** Labels the largest features first, each name once, and drops a label that would overlap. */
export async function layOutLabels(shapes: Shape[]): Promise<Label[]> {
  const namedShapes = shapes.filter(({ name }) => name.trim() !== '');
  const candidates = (await Promise.all(namedShapes.map(buildCandidates))).flat();
  const labels: Label[] = [];
  for (const candidate of orderBy(candidates, 'priority', 'desc')) {
    const hasConflict = labels.some(
      ({ name, box }) => name === candidate.name || doBoxesOverlap(box, candidate.box),
    );
    if (!hasConflict) labels.push(candidate);
  }
  return labels;
}
