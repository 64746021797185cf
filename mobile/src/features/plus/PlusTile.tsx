import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { useEntitlement } from './useEntitlement';

/** The tile of a Plus feature, which carries a lock while Plus is not active. */
export function PlusTile(props: ComponentProps<typeof Tile>): ReactElement {
  const { t } = useTranslation('plus');
  const { plus } = useEntitlement();
  return <Tile {...props} lockLabel={plus ? undefined : t('withPlus')} />;
}
