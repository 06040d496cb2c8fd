import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';
import { pageStyles } from '../components/ui/Page';
import { SafeArea } from '../components/ui/SafeArea';
import { useTranslate } from '../contexts/MenusContext';
import { usePalette } from '../contexts/ThemeContext';

function WayBack({ resetErrorBoundary }: FallbackProps) {
  const t = useTranslate();
  return (
    <SafeArea style={[pageStyles.fill, { backgroundColor: usePalette().page }]}>
      <Message icon="alert-circle-outline" text={t('faults.screen')}>
        <Button label={t('faults.goHome')} onPress={resetErrorBoundary} />
      </Message>
    </SafeArea>
  );
}

/** Catches a screen that throws. Going back mounts all within afresh, and a navigator then starts at Home. */
export function Recovery({ onGoHome, children }: { onGoHome?(): void; children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={WayBack} onError={() => hideSplash()} onReset={onGoHome}>
      {children}
    </ErrorBoundary>
  );
}
