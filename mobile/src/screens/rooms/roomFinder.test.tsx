import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  enterText,
  EXPIRED_TRIAL,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const freeRoom = buildTestRecord('room', {
  freeSlots: [{ weekday: 3, start: '09:00', end: '14:00' }],
});
const occupiedRoom = buildTestRecord('room', {
  id: 'booth',
  name: 'Booth',
  freeSlots: [{ weekday: 5, start: '13:00', end: '17:00' }],
});
const records = [freeRoom, occupiedRoom];

async function layOutMap() {
  const viewport = await screen.findByTestId('mapViewport');
  await performAction(() =>
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { width: 350, height: 500 } } }),
  );
}

async function renderMap(options = {}) {
  const app = await renderApp({ route: ['Rooms'], records, ...options });
  await pressControl('radio', 'Map');
  await layOutMap();
  return app;
}

async function renderNewRoom(options = {}) {
  const app = await renderApp({ route: ['RoomEditor'], ...options });
  await enterText('Name', 'Attic');
  await layOutMap();
  return app;
}

it('counts the free rooms on the tile', async () => {
  await renderApp({ records, route: ['Tabs', { screen: 'More' }] });

  expect(await screen.findByRole('button', { name: 'Room finder, 1 free now' })).toBeOnTheScreen();
});

describe('list', () => {
  it.each([
    [3, '09:00', '14:00', 'Free until 14:00'],
    [3, '09:00', '23:59', 'Free until midnight'],
    [3, '13:00', '14:00', 'Free from 13:00'],
    [4, '13:00', '14:00', 'Tomorrow 13:00'],
    [5, '13:00', '14:00', 'Fri from 13:00'],
    [3, '08:00', '09:00', '17 Mar from 08:00'],
  ])('describes weekday %d, %s-%s as "%s"', async (weekday, start, end, expectedText) => {
    const room = buildTestRecord('room', { freeSlots: [{ weekday, start, end }] });

    await renderApp({ route: ['Rooms'], records: [room] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('hides occupied rooms with the filter', async () => {
    await renderApp({ route: ['Rooms'], records });
    await screen.findByText('Booth');

    await pressControl('checkbox', 'Free now');

    expect(screen.queryByText('Booth')).toBeNull();
    expect(screen.getByText('Reading room')).toBeOnTheScreen();
  });

  it('updates when a slot ends', async () => {
    const { setNow } = await renderApp({ route: ['Rooms'], records });
    await screen.findByText('1 room is free');

    await setNow('2027-03-10T14:00');

    expect(screen.getByText('No room is free')).toBeOnTheScreen();
  });

  it('keeps the free times readable after Plus expires', async () => {
    await renderApp({ route: ['Rooms'], records, account: EXPIRED_TRIAL });

    await pressButton(/^Booth,/);

    expect(await screen.findByText('13:00–17:00')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('opens a room that shares its marker with another', async () => {
    await renderMap();

    await pressButton('Reading room, Free until 14:00, and 1 more room');
    await pressButton(/^Booth,/);

    expect(await screen.findByText('13:00–17:00')).toBeOnTheScreen();
  });

  it('centers on the saved rooms when location is denied', async () => {
    await renderMap({
      records: [buildTestRecord('room', { lat: 40, lng: -3 })],
      prepare: ({ services }) => services.location.setPermission('denied'),
    });

    expect(screen.getByRole('button', { name: /^Reading room,/ })).toBeOnTheScreen();
  });

  it('reports no street detail after a pan out of the pack', async () => {
    await renderMap();
    await screen.findByText('© OpenStreetMap contributors');

    await performAction(() =>
      fireGestureHandler(getByGestureTestId('mapPan'), [
        { translationX: 0 },
        { translationX: 5000 },
      ]),
    );

    expect(screen.getByText('No street detail here')).toBeOnTheScreen();
  });

  it('zooms out with the button', async () => {
    await renderMap();

    await pressButton('Zoom out');

    expect(screen.getByLabelText('Scale: 100 m')).toBeOnTheScreen();
  });

  it('zooms out with a pinch', async () => {
    await renderMap();

    await performAction(() =>
      fireGestureHandler(getByGestureTestId('mapPinch'), [{ scale: 1 }, { scale: 0.25 }]),
    );

    expect(screen.getByLabelText('Scale: 200 m')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('shows no system dialog when the explanation is declined', async () => {
    const { services } = await renderMap();

    await pressButton('Show my location');
    await pressButton('Not now');

    expect(await services.location.getPermission()).toBe('undetermined');
  });

  it('marks the user once the permission is granted', async () => {
    await renderMap();

    await pressButton('Show my location');
    await pressButton('Continue');

    expect(await screen.findByLabelText('You are here')).toBeOnTheScreen();
  });

  it('offers the system settings when the permission is denied', async () => {
    await renderMap({ prepare: ({ services }) => services.location.setPermission('denied') });

    await pressButton('Show my location');

    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  });

  it('reports a position timeout', async () => {
    await renderMap({ prepare: ({ services }) => services.location.setPosition(null) });

    await pressButton('Show my location');
    await pressButton('Continue');

    expect(await screen.findByText(/^We can’t find your location/)).toBeOnTheScreen();
  });

  it('adds the distance to a row', async () => {
    await renderApp({
      route: ['Rooms'],
      records: [freeRoom],
      prepare: ({ services }) => services.location.setPermission('granted'),
    });

    expect(await screen.findByText('Library 60 m away')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('saves the position of a map tap', async () => {
    const { readRecords } = await renderNewRoom({ records: [freeRoom] });

    // 128 points west of the center are 0.00137 degrees at zoom 17.
    await performAction(() =>
      fireGestureHandler(getByGestureTestId('mapTap'), [{ x: 175 - 128, y: 250 }]),
    );
    await pressButton('Save');

    expect(await readRecords('room')).toContainEqual(
      expect.objectContaining({
        name: 'Attic',
        lat: expect.closeTo(53.807, 5),
        lng: expect.closeTo(-1.55637, 5),
      }),
    );
  });

  it('saves the current location', async () => {
    const position = { lat: 52.52, lng: 13.39 };
    const { readRecords } = await renderNewRoom({
      prepare: ({ services }) => services.location.setPosition(position),
    });

    await pressButton('Use my location');
    await pressButton('Continue');
    await pressButton('Save');

    expect(await readRecords('room')).toMatchObject([position]);
  });

  it('takes the position of a suggested building', async () => {
    const { readRecords } = await renderNewRoom({ records: [freeRoom] });

    await enterText('Building (optional)', 'lib');
    await pressButton('Library');
    await pressButton('Save');

    expect(await readRecords('room')).toContainEqual(
      expect.objectContaining({ name: 'Attic', building: 'Library', lat: 53.807, lng: -1.555 }),
    );
  });

  it('does not save without a position', async () => {
    const { readRecords } = await renderNewRoom();

    await pressButton('Save');

    expect(screen.getByText('Place the room on the map, then save.')).toBeOnTheScreen();
    expect(await readRecords('room')).toEqual([]);
  });

  it('saves one slot for each selected weekday', async () => {
    const { readRecords } = await renderApp({
      route: ['RoomEditor', { roomId: freeRoom.id }],
      records: [freeRoom],
    });

    await pressControl('checkbox', 'Saturday');
    await pressButton('Save');

    const [{ freeSlots }] = await readRecords('room');
    expect(freeSlots).toEqual([
      { weekday: 3, start: '09:00', end: '14:00' },
      { weekday: 6, start: '09:00', end: '14:00' },
    ]);
  });

  it('does not save a free time without a weekday', async () => {
    const { readRecords } = await renderApp({
      route: ['RoomEditor', { roomId: freeRoom.id }],
      records: [freeRoom],
    });

    await pressControl('checkbox', 'Wednesday');
    await pressButton('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(await readRecords('room')).toMatchObject([freeRoom.fields]);
  });

  it('restores a deleted room with Undo', async () => {
    await renderApp({ route: ['Rooms'], records: [freeRoom] });
    await pressButton(/^Reading room,/);
    await pressButton('Edit room');
    await pressButton('Delete');
    await screen.findByText('Where do you like to study?');

    await pressButton('Undo');

    expect(await screen.findByText('Free until 14:00')).toBeOnTheScreen();
  });
});
