import { Component, type ReactNode } from 'react';

import { useTranslator } from '@/i18n/TranslatorContext';

import type { PillButtonProps } from './PillButton';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

type Props = {
  /** Offered beside "Try again", for a failure that repeats. */
  fallbackAction?: PillButtonProps;
  children: ReactNode;
};

type FallbackProps = Pick<Props, 'fallbackAction'> & { onRetry(): void };

function ErrorFallback({ fallbackAction, onRetry }: FallbackProps) {
  const { t } = useTranslator();
  const retryAction: PillButtonProps = {
    label: t('common.retry'),
    icon: 'refresh',
    onPress: onRetry,
  };

  return (
    <Screen>
      <StatusMessage
        icon="alert-circle"
        accent="red"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actions={fallbackAction ? [fallbackAction, retryAction] : [retryAction]}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorFallback
        fallbackAction={this.props.fallbackAction}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
