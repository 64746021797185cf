import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './layout/ScreenFrame';
import { ScreenScrollView } from './layout/ScreenScrollView';

export function ErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { reset } = useQueryErrorResetBoundary();

  return (
    <ReactErrorBoundary
      onReset={reset}
      fallbackRender={({ resetErrorBoundary }) => (
        <ScreenFrame>
          <ScreenScrollView>
            <EmptyState
              icon={RotateCcw}
              title={t('error.title')}
              message={t('error.message')}
              actions={[{ label: t('actions.tryAgain'), onPress: resetErrorBoundary }]}
            />
          </ScreenScrollView>
        </ScreenFrame>
      )}
    >
      {children}
    </ReactErrorBoundary>
  );
}
