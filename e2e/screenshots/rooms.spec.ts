import times from 'lodash/times';
import { buildRooms } from '../../dev/fixtures/sampleTerm/rooms';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  findText,
  pressButton,
  selectOption,
  setNow,
  toggleCheckbox,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { findMap, openRoomFinder } from '../support/rooms';
import { expect, test } from '../support/test';

test('the room list, the map and the location', async ({ openApp }) => {
  const page = await openApp({ records: buildRooms() });
  await openRoomFinder(page);
  await expect(findText(page, 'Free until 12:00')).toBeVisible();
  await captureScreen(page, 'rooms');

  await selectOption(page, 'Map');
  await expect(findText(page, '© OpenStreetMap contributors')).toBeVisible();
  await captureScreen(page, 'rooms-map');
  await pressButton(page, /^Group room 4,/);
  await captureScreen(page, 'rooms-map-cluster');
  await pressButton(page, 'Close');
  await pressButton(page, 'Show my location');
  await expect(findText(page, 'Use your location?')).toBeVisible();
  await captureScreen(page, 'rooms-location-request');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await captureScreen(page, 'rooms-map-located');

  await selectOption(page, 'List');
  await pressButton(page, /^Reading room,/);
  await captureScreen(page, 'room-details');
  await pressButton(page, 'Edit room');
  await expect(findField(page, 'Name')).toHaveValue('Reading room');
  await captureScreen(page, 'room-editor');
});

test('the room list after Plus has ended', async ({ openApp }) => {
  const page = await openApp({ records: buildRooms(), parameters: { location: 'granted' } });
  await setNow(page, '2027-03-20T07:00');
  await openRoomFinder(page);
  await expect(findText(page, 'No room is free')).toBeVisible();
  await captureScreen(page, 'rooms-read-only');
});

test('the first room, with location denied', async ({ openApp }) => {
  const page = await openApp({ parameters: { location: 'denied', now: '2027-03-10T07:00' } });
  await openRoomFinder(page);
  await expect(findText(page, 'Where do you like to study?')).toBeVisible();
  await captureScreen(page, 'rooms-empty');

  await pressButton(page, 'Add a room');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Give the room a name.')).toBeVisible();
  await captureScreen(page, 'room-editor-invalid');
  await findField(page, 'Name').fill('Window seat');
  await pressButton(page, 'Use my location');
  await expect(findButton(page, 'Open phone settings')).toBeVisible();
  await captureScreen(page, 'rooms-location-denied');
  await pressButton(page, 'Not now');
  await findMap(page).click({ position: { x: 140, y: 120 } });
  await expect(page.getByRole('img', { name: 'This room' })).toBeVisible();
  await captureScreen(page, 'room-editor-position');

  await pressButton(page, 'Save');
  await selectOption(page, 'Map');
  await toggleCheckbox(page, 'Free now');
  await captureScreen(page, 'rooms-map-none-free');
});

test('many rooms with long names, outside a tile pack', async ({ openApp }) => {
  const records = times(60, (index) =>
    buildTestRecord('room', {
      id: `room${index}`,
      name: `${index + 101} Postgraduate group study and presentation practice room`,
      building: 'Jacob and Wilhelm Grimm Centre for the Humanities',
      lat: 52.52 + (index % 4) * 0.002,
      lng: 13.39 + (index % 2) * 0.004,
      freeSlots: [{ weekday: (index % 7) + 1, start: '09:00', end: '18:00' }],
    }),
  );
  const page = await openApp({ records });
  await openRoomFinder(page);
  await expect(findText(page, '9 rooms are free')).toBeVisible();
  await captureScreen(page, 'rooms-very-full');

  await selectOption(page, 'Map');
  await expect(findText(page, 'No street detail here')).toBeVisible();
  await captureScreen(page, 'rooms-map-no-street-detail');
});
