import { palettes } from '../../theme/palettes';
import { tints } from '../../theme/tints';

const { light, dark } = palettes.paper;

/** The colors of the tiles, in every theme. After a change, render each tile pack again. */
export const mapPalettes = {
  light: {
    ground: '#F1EBDE',
    park: '#D9E7CF',
    woodland: '#C3D9B6',
    water: tints.blue.light.container,
    paving: '#E9E2D2',
    road: light.surface,
    mainRoad: light.highlightContainer,
    roadEdge: '#DBD1BC',
    footpath: '#B9AD95',
    building: '#E4D9C3',
    campusBuilding: '#EBDBB0',
    buildingEdge: '#C9B990',
    label: light.textSecondary,
    parkLabel: tints.green.light.content,
  },
  dark: {
    ground: '#1D1B18',
    park: '#222D1F',
    woodland: '#2E3F29',
    water: tints.blue.dark.container,
    paving: '#24221E',
    road: dark.divider,
    mainRoad: '#474030',
    roadEdge: dark.background,
    footpath: '#575144',
    building: dark.surfaceVariant,
    campusBuilding: '#3A3322',
    buildingEdge: '#524932',
    label: dark.textSecondary,
    parkLabel: '#93B587',
  },
};

export type MapPalette = typeof mapPalettes.light;
