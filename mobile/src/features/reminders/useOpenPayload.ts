import { StackActions, useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { ReminderPayload } from '../../services/push';
import { useSession } from '../session/sessionContext';
import { readPayloadRoute } from './reminderPayload';

/** Returns the function that opens a payload's item, or reports that it no longer exists. */
export function useOpenPayload(): (payload: ReminderPayload) => Promise<void> {
  const { t } = useTranslation('reminders');
  const { database } = useSession();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  return async (payload) => {
    const route = await readPayloadRoute(database.orm, payload);
    const currentRoute = navigation.getState()?.routes.at(-1) ?? {};

    if (!route) {
      showSnackbar({ message: t('itemMissing') });
    } else if (!isMatch(currentRoute, route)) {
      // `navigate` would reuse an open editor of the same name, whose form holds another record.
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  };
}
