import { Component, type PropsWithChildren } from 'react';
import { useTranslate } from '../../i18n/hooks';
import { CircleAlertIcon } from '../../theme/icons';
import { Button, EmptyState, ScrollScreen } from '../ui';

export function FailureScreen({ onRetry }: { onRetry: () => void }) {
  const t = useTranslate();
  return (
    <ScrollScreen>
      <EmptyState
        icon={CircleAlertIcon}
        title={t('common.failureTitle')}
        message={t('common.failureMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** Replaces a screen that failed to render with a retry button, so that the app does not crash. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
