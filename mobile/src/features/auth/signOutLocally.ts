import { TOKEN_STORAGE_KEY } from '../../api/token';
import type { Services } from '../../services/services';
import type { AppStore } from '../../store/createStore';
import { signedOut } from './authSlice';

/** Clears the state, the token and the reminders. The closing session then deletes its database. */
export async function signOutLocally(
  { secureStorage, push }: Services,
  store: AppStore,
): Promise<void> {
  store.dispatch(signedOut());
  await secureStorage.removeItem(TOKEN_STORAGE_KEY);
  const reminders = await push.listPending();
  await Promise.all(reminders.map((reminder) => push.cancel(reminder.id)));
}
