import escape from 'lodash/escape';
import type { MapPalette } from '../../mobile/src/components/map/mapPalettes';
import { doBoxesOverlap, getBoundingBox } from '../../mobile/src/domain/map/boxes';
import { TILE_SIZE, type Point } from '../../mobile/src/domain/map/projection';
import { TILE_IMAGE_SIZE, type TileAddress } from '../../mobile/src/domain/map/tiles';
import { LABEL_FONT, type Label } from './labels';
import type { Shape, ShapeKind } from './shapes';

/** Stroke widths are given in points at this zoom level. */
const REFERENCE_ZOOM = 17;
/** Strokes of features this far outside a tile can reach into it. */
const TILE_BUFFER = 24;
const ROAD_WIDTHS = [
  ['serviceRoad', 5],
  ['street', 10],
  ['mainRoad', 15],
] as const;

export type MapContent = { shapes: Shape[]; labels: Label[] };

type Layer = [kind: ShapeKind, attributes: string];

/** Lists the layers from bottom to top. */
function listLayers(palette: MapPalette, zoom: number): Layer[] {
  const scale = 1.7 ** (zoom - REFERENCE_ZOOM);
  const formatStroke = (color: string, width: number): string =>
    `stroke="${color}" stroke-width="${width * scale}"`;
  const buildingShadow = `fill="${palette.buildingEdge}" transform="translate(${scale} ${1.5 * scale})"`;
  const buildingEdge = formatStroke(palette.buildingEdge, 0.6);

  return [
    ['paving', `fill="${palette.paving}"`],
    ['park', `fill="${palette.park}"`],
    ['woodland', `fill="${palette.woodland}"`],
    ['water', `fill="${palette.water}"`],
    ['treeRow', `${formatStroke(palette.woodland, 8)} stroke-dasharray="0.01 ${11 * scale}"`],
    ['footpath', `${formatStroke(palette.footpath, 1)} stroke-dasharray="${2.5 * scale}"`],
    ...ROAD_WIDTHS.map(([kind, width]): Layer => [
      kind,
      formatStroke(palette.roadEdge, width + 1.5),
    ]),
    ...ROAD_WIDTHS.map(([kind, width]): Layer => [
      kind,
      formatStroke(kind === 'mainRoad' ? palette.mainRoad : palette.road, width),
    ]),
    ['building', buildingShadow],
    ['campusBuilding', buildingShadow],
    ['building', `fill="${palette.building}" ${buildingEdge}`],
    ['campusBuilding', `fill="${palette.campusBuilding}" ${buildingEdge}`],
  ];
}

function formatPoint({ x, y }: Point, origin: Point): string {
  return `${(x - origin.x).toFixed(2)} ${(y - origin.y).toFixed(2)}`;
}

function drawShape({ paths }: Shape, origin: Point): string {
  const commands = paths.map(
    (path) => `M${path.map((point) => formatPoint(point, origin)).join('L')}`,
  );
  return `<path d="${commands.join('')}"/>`;
}

function drawLabel(
  { kind, lines, box, angleDegrees }: Label,
  origin: Point,
  palette: MapPalette,
): string {
  const { size, lineHeight } = LABEL_FONT;
  const firstBaseline = size * 0.35 - ((lines.length - 1) * lineHeight) / 2;
  const text = lines
    .map((line, index) => `<text y="${firstBaseline + index * lineHeight}">${escape(line)}</text>`)
    .join('');
  const haloColor = { building: palette.ground, park: palette.park, street: palette.road }[kind];
  return `<g transform="translate(${formatPoint(box, origin)}) rotate(${angleDegrees})">
    <g stroke="${haloColor}" stroke-width="2.5">${text}</g>
    <g fill="${kind === 'park' ? palette.parkLabel : palette.label}">${text}</g>
  </g>`;
}

export function buildTileSvg(tile: TileAddress, content: MapContent, palette: MapPalette): string {
  const origin = { x: tile.x * TILE_SIZE, y: tile.y * TILE_SIZE };
  const bufferedBox = getBoundingBox([
    { x: origin.x - TILE_BUFFER, y: origin.y - TILE_BUFFER },
    { x: origin.x + TILE_SIZE + TILE_BUFFER, y: origin.y + TILE_SIZE + TILE_BUFFER },
  ]);
  const shapes = content.shapes.filter(({ paths }) =>
    doBoxesOverlap(getBoundingBox(paths.flat()), bufferedBox),
  );
  const layerElements = listLayers(palette, tile.zoom).map(([kind, attributes]) => {
    const layerShapes = shapes.filter((shape) => shape.kind === kind);
    return `<g ${attributes}>${layerShapes.map((shape) => drawShape(shape, origin)).join('')}</g>`;
  });
  const labelElements = content.labels
    .filter(({ box }) => doBoxesOverlap(box, bufferedBox))
    .map((label) => drawLabel(label, origin, palette));

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}"
    width="${TILE_IMAGE_SIZE}" height="${TILE_IMAGE_SIZE}"
    fill="none" fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle"
    font-family="${LABEL_FONT.family}" font-weight="${LABEL_FONT.weight}" font-size="${LABEL_FONT.size}">
    <rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${palette.ground}"/>
    ${layerElements.join('')}${labelElements.join('')}
  </svg>`;
}
