import type { TFunction } from 'i18next';
import { joinSpoken } from '../../../components/joinText';
import type { Figure } from '../../../domain/games/figures';

/** Omits the default fill and size, which keeps a spoken sequence short. */
export function describeFigure({ shape, fill, size }: Figure, t: TFunction<'games'>): string {
  return joinSpoken(
    t(`figure.${shape}`),
    fill !== 'outline' && t(`figure.${fill}`),
    size !== 'large' && t(`figure.${size}`),
  );
}
