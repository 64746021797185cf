import { selectMapPositions } from './selectMapPositions';

const leedsRoom = { lat: 53.807, lng: -1.555 };
const berlinRoom = { lat: 52.52, lng: 13.39 };
const rooms = [leedsRoom, berlinRoom];

it('selects all rooms without a user position', () => {
  expect(selectMapPositions(rooms, null)).toEqual(rooms);
});

it('selects the user and the rooms within 2 km', () => {
  const userPosition = { lat: 53.8, lng: -1.55 };

  expect(selectMapPositions(rooms, userPosition)).toEqual([userPosition, leedsRoom]);
});

it('selects all rooms when none is near the user', () => {
  expect(selectMapPositions(rooms, { lat: 48.85, lng: 2.35 })).toEqual(rooms);
});
