import upperFirst from 'lodash/upperFirst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

type PeriodPagerProps = {
  title: string;
  period: 'week' | 'month';
  onPage: (offset: -1 | 1) => void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
};

export function PeriodPager({
  title,
  period,
  onPage,
  isPreviousDisabled,
  isNextDisabled,
}: PeriodPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={t(`paging.previous.${period}`)}
        onPress={() => onPage(-1)}
        isDisabled={isPreviousDisabled}
      />
      <Column isFlexible>
        <AppText variant="bodyStrong" align="center" role="heading" aria-live="polite">
          {upperFirst(title)}
        </AppText>
      </Column>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={t(`paging.next.${period}`)}
        onPress={() => onPage(1)}
        isDisabled={isNextDisabled}
      />
    </Row>
  );
}
