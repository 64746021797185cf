import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CardImportForm } from '../../features/import/cards/CardImportForm';

export function CardImportScreen({ route }: StaticScreenProps<{ deckId?: string }>): ReactElement {
  return <CardImportForm existingDeckId={route.params.deckId} />;
}
