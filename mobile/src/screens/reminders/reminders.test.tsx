import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import type { FakeServices } from '../../../../dev/mobile/fakes/createFakeServices';
import { buildSyncResponse } from '../../../test/buildSyncResponse';
import { TEST_ACCOUNT_ID } from '../../../test/createTestDatabase';
import { serveRoutes } from '../../../test/fakeApi';
import {
  advanceTimers,
  enterText,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  resumeApp,
  setForeground,
} from '../../../test/renderApp';
import { addDaysToDate } from '../../domain/time/localDate';
import { parseLocalDateTime } from '../../domain/time/localTime';
import { RECONCILE_DELAY_MS } from '../../features/reminders/useNotificationScheduling';
import { navigationRef } from '../../navigation/navigationRef';

const examRecords = [buildTestRecord('subject'), buildTestRecord('deadline')];
const classRecords = [
  buildTestRecord('subject'),
  buildTestRecord('semester'),
  buildTestRecord('class', { startTime: '13:00', endTime: '14:00', room: 'Lab 2' }),
];
const examPayload = { type: 'exam', id: 'deadline', date: '2027-03-13' };

function renderReminders({ permission = 'granted', ...options } = {}) {
  return renderApp({
    records: examRecords,
    prepare: ({ services }) => services.push.setPermission(permission),
    ...options,
  });
}

async function readReconciledNotifications({ push }: FakeServices) {
  await advanceTimers(1);
  await advanceTimers(RECONCILE_DELAY_MS);
  return push.listPending();
}

describe('scheduling', () => {
  it('formats a notification relative to its trigger date', async () => {
    const { services } = await renderReminders();

    expect(await readReconciledNotifications(services)).toMatchObject([
      { title: 'Genetics', body: 'Tomorrow, 09:00 · Exam · Biology' },
      { title: 'Genetics', body: 'Today, 09:00 · Exam · Biology' },
    ]);
  });

  it('keeps the soonest 60 of 120 reminders and the running timer pending', async () => {
    const records = times(60, (index) =>
      buildTestRecord('deadline', {
        id: `exam${index}`,
        dueAt: `${addDaysToDate('2027-04-01', index)}T09:00`,
      }),
    );
    const { services } = await renderReminders({ records, route: ['Focus', {}] });
    await pressButton('Start focusing');

    await resumeApp();

    const notifications = await readReconciledNotifications(services);
    expect(notifications).toHaveLength(61);
    expect(notifications.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['timer', 'exam_exam29_2027-04-30T07:30']),
    );
  });

  it('schedules an edit without the delay when the app leaves the foreground', async () => {
    const { services } = await renderReminders({
      route: ['DeadlineEditor', { deadlineId: 'deadline' }],
    });
    await enterText('Title', 'Ecology');
    await readReconciledNotifications(services);
    await pressButton('Save');

    await setForeground(false);

    expect((await services.push.listPending())[0]?.title).toBe('Ecology');
  });

  it('cancels the reminders of a deadline that a sync marks done', async () => {
    const { services } = await renderReminders();
    expect(await readReconciledNotifications(services)).toHaveLength(2);
    const record = { ...buildTestRecord('deadline', { status: 'done' }), scopeId: TEST_ACCOUNT_ID };
    serveRoutes(services, { 'POST /sync': () => buildSyncResponse({ records: [record] }) });

    await resumeApp();
    await advanceTimers(5000);

    expect(await readReconciledNotifications(services)).toEqual([]);
  });

  it('restores missing notifications on foreground', async () => {
    const { services } = await renderReminders();
    for (const { id } of await readReconciledNotifications(services))
      await services.push.cancel(id);

    await resumeApp();

    expect(await readReconciledNotifications(services)).toHaveLength(2);
  });

  it('translates the pending notifications after a language change', async () => {
    const { services } = await renderReminders({ route: ['Settings'] });
    await readReconciledNotifications(services);

    await pressButton(/^Language,/);
    await pressControl('radio', /^Deutsch/);

    const [notification] = await readReconciledNotifications(services);
    expect(notification?.body).toBe('Morgen, 09:00 · Prüfung · Biology');
  });

  it('schedules nothing after sign-out', async () => {
    const { services } = await renderReminders({ route: ['Settings'] });
    expect(await readReconciledNotifications(services)).toHaveLength(2);
    await resumeApp();

    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Sign in with email' });

    expect(await readReconciledNotifications(services)).toEqual([]);
  });
});

describe('taps', () => {
  it.each([
    ['ClassEditor', classRecords, { classId: 'class', date: '2027-03-10' }],
    ['EventEditor', [buildTestRecord('calendarEvent')], { eventId: 'calendarEvent' }],
    ['DeadlineEditor', examRecords, { deadlineId: 'deadline' }],
    [
      'StudyBlockEditor',
      [...examRecords, buildTestRecord('studyBlock')],
      { studyBlockId: 'studyBlock' },
    ],
  ])('opens %s from its notification', async (name, records, params) => {
    const { services } = await renderReminders({ records });
    const [notification] = await readReconciledNotifications(services);

    await performAction(() => services.push.emitTap(notification.payload));

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });

  it.each([
    ['DeadlineEditor', examPayload],
    ['Focus', { type: 'timer' }],
    ['MoodEditor', { type: 'checkIn', id: '2027-03-10', date: '2027-03-10' }],
  ])('opens %s from the tap that launches the app', async (name, payload) => {
    await renderApp({
      records: examRecords,
      prepare: ({ services }) => services.push.emitTap(payload),
    });

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
  });

  it("shows the tapped deadline while another deadline's editor is open", async () => {
    const { services } = await renderReminders({ route: ['DeadlineEditor', {}] });

    await performAction(() => services.push.emitTap(examPayload));

    expect(await screen.findByDisplayValue('Genetics')).toBeOnTheScreen();
  });

  it.each(['exam', 'class', 'studyBlock'])('opens nothing for a deleted %s', async (type) => {
    const { services } = await renderReminders({ records: [] });

    await performAction(() => services.push.emitTap({ ...examPayload, type }));

    expect(screen.getByText('That one has been moved or deleted.')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });
});

describe('settings', () => {
  it('applies a changed lead time', async () => {
    const { services } = await renderReminders({ records: classRecords, route: ['Reminders'] });

    await pressButton(/^Classes, Remind me/);
    await pressControl('radio', 'At the start');

    const [notification] = await readReconciledNotifications(services);
    expect(notification?.triggerAt).toEqual(parseLocalDateTime('2027-03-10T13:00'));
  });

  it('cancels the notifications of a disabled kind', async () => {
    const { services } = await renderReminders({ route: ['Reminders'] });
    expect(await readReconciledNotifications(services)).toHaveLength(2);

    await pressControl('switch', 'Exams and assignments');

    expect(await readReconciledNotifications(services)).toEqual([]);
  });

  it('links to the system settings when the permission is denied', async () => {
    const { services } = await renderReminders({ permission: 'denied', route: ['Reminders'] });

    await pressButton('Open phone settings');

    expect(services.push.calls).toEqual([{ method: 'openSystemSettings' }]);
  });
});

describe('permission offer', () => {
  it('is absent without a future reminder', async () => {
    await renderReminders({ permission: 'grantOnRequest', records: [] });

    await screen.findByText(/A quiet day/);
    await advanceTimers(1);

    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  it('schedules the reminders once accepted', async () => {
    const { services } = await renderReminders({ permission: 'grantOnRequest' });
    expect(await readReconciledNotifications(services)).toEqual([]);

    await pressButton('Turn on notifications');

    expect(await readReconciledNotifications(services)).toHaveLength(2);
  });

  it('closes without a system dialog when declined', async () => {
    const { services } = await renderReminders({ permission: 'grantOnRequest' });

    await pressButton('Not now');

    expect(screen.queryByText('Turn on notifications')).toBeNull();
    expect(services.push.calls).toEqual([]);
  });
});

describe('in-app reminders', () => {
  const options = { permission: 'denied', records: classRecords, now: '2027-03-10T12:50' };

  it('opens the item of a reminder on Today', async () => {
    await renderReminders(options);

    await pressButton('Reminder, Biology, Today, 13:00 · Lab 2');

    expect(navigationRef.getCurrentRoute()?.name).toBe('ClassEditor');
  });

  it('removes a dismissed reminder', async () => {
    await renderReminders(options);

    await pressButton('Dismiss: Biology');

    expect(screen.queryByText('Reminders')).toBeNull();
  });

  it('shows a snackbar on another tab when a reminder triggers', async () => {
    const { setNow } = await renderReminders({ ...options, now: '2027-03-10T12:49' });
    await pressControl('tab', 'More');
    await advanceTimers(1);

    await setNow('2027-03-10T12:50');

    expect(screen.getByText(/^Biology\sToday, 13:00/)).toBeOnTheScreen();
  });

  it('shows nothing when the permission is granted', async () => {
    const { setNow } = await renderReminders({ records: classRecords });
    await screen.findByText('Lab 2');

    await setNow('2027-03-10T12:50');

    expect(screen.queryByText(/Today, 13:00/)).toBeNull();
  });
});
