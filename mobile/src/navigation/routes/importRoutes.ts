import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { CalendarImportScreen } from '../../screens/import/CalendarImportScreen';
import { CardImportScreen } from '../../screens/import/CardImportScreen';

export const importRoutes = {
  CalendarImport: CalendarImportScreen,
  CardImport: withPlusGuard(CardImportScreen),
};
