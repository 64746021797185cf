import { createSettingsStore } from '../../../../dev/mobile/devSettings';
import { createFakeClock } from '../../../../dev/mobile/fakes/clock';
import { createFakePush } from '../../../../dev/mobile/fakes/push';
import type { Reminder } from '../../services/push';
import { reconcileNotifications } from './reconcileNotifications';

const options = { preservedIds: [], signal: new AbortController().signal };

function buildNotification(id: string, overrides?: Partial<Reminder>): Reminder {
  return { id, title: 'Biology', body: '', triggerAt: new Date(1000), payload: {}, ...overrides };
}

async function createTestPush(pendingNotifications: Reminder[]) {
  const push = createFakePush(createSettingsStore(), createFakeClock(new Date(0)));
  await Promise.all(pendingNotifications.map(push.schedule));
  push.calls.length = 0;
  return push;
}

it('makes no call for an unchanged notification', async () => {
  const push = await createTestPush([buildNotification('first')]);

  await reconcileNotifications(push, [buildNotification('first')], options);

  expect(push.calls).toEqual([]);
});

it('cancels before it schedules', async () => {
  const push = await createTestPush([buildNotification('first')]);

  await reconcileNotifications(push, [buildNotification('second')], options);

  expect(push.calls.map(({ method }) => method)).toEqual(['cancel', 'schedule']);
});

it('replaces a notification whose instant changed with the time zone', async () => {
  const push = await createTestPush([buildNotification('first')]);
  const notifications = [buildNotification('first', { triggerAt: new Date(2000) })];

  await reconcileNotifications(push, notifications, options);

  expect(await push.listPending()).toEqual(notifications);
});

it('leaves nothing pending when aborted during a schedule call', async () => {
  const push = await createTestPush([]);
  const controller = new AbortController();
  const schedule = (notification: Reminder) => {
    controller.abort();
    return push.schedule(notification);
  };

  await reconcileNotifications(
    { ...push, schedule },
    [buildNotification('first'), buildNotification('second')],
    { ...options, signal: controller.signal },
  );

  expect(await push.listPending()).toEqual([]);
});
