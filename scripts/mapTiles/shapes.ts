import type { FeatureCollection, Geometry, Position as Coordinates } from 'geojson';
import isEqual from 'lodash/isEqual';
import { projectPosition, type Point } from '../../mobile/src/domain/map/projection';

type Tags = Record<string, string | null | undefined>;

/** The first rule with a matching OpenStreetMap tag decides the kind of a feature. */
const KIND_RULES = [
  {
    kind: 'campusBuilding',
    isArea: true,
    tags: { building: /^(university|college|school)$/, amenity: /^library$/ },
  },
  { kind: 'building', isArea: true, tags: { building: /^(?!no$)./ } },
  { kind: 'mainRoad', isArea: false, tags: { highway: /^(motorway|trunk|primary|secondary)/ } },
  {
    kind: 'street',
    isArea: false,
    tags: { highway: /^(tertiary|residential|unclassified|living_street)/ },
  },
  { kind: 'serviceRoad', isArea: false, tags: { highway: /^(service|pedestrian)$/ } },
  { kind: 'footpath', isArea: false, tags: { highway: /^(footway|path|cycleway|steps|track)$/ } },
  { kind: 'treeRow', isArea: false, tags: { natural: /^tree_row$/ } },
  { kind: 'water', isArea: true, tags: { natural: /^water$/ } },
  {
    kind: 'woodland',
    isArea: true,
    tags: { landuse: /^forest$/, natural: /^wood$/, leisure: /^pitch$/ },
  },
  {
    kind: 'park',
    isArea: true,
    tags: {
      leisure: /^(park|garden)$/,
      landuse: /^(grass|meadow|cemetery)$/,
      amenity: /^grave_yard$/,
    },
  },
  { kind: 'paving', isArea: true, tags: { amenity: /^parking$/, landuse: /^construction$/ } },
] as const;

export type ShapeKind = (typeof KIND_RULES)[number]['kind'];

/** `paths` are the lines or rings of a feature, in world points. */
export type Shape = { kind: ShapeKind; name: string; paths: Point[][] };

function listPaths(geometry: Geometry | null): Coordinates[][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** Projects the features that the map style draws, and drops the rest. */
export function buildShapes({ features }: FeatureCollection, zoom: number): Shape[] {
  return features.flatMap(({ geometry, properties }) => {
    const tags: Tags = properties ?? {};
    const rule = KIND_RULES.find((candidate) =>
      Object.entries(candidate.tags).some(([key, pattern]) => pattern.test(tags[key] ?? '')),
    );
    if (!rule) return [];

    const paths = listPaths(geometry)
      .filter((path) => !rule.isArea || isEqual(path[0], path.at(-1)))
      .map((path) => path.map(([lng = 0, lat = 0]) => projectPosition({ lat, lng }, zoom)));
    return paths.length > 0 ? [{ kind: rule.kind, name: tags.name ?? '', paths }] : [];
  });
}
