import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../theme';
import { PAGE_PADDING } from '../theme/sizes';
import { Button } from './Button';
import { EmptyCard } from './States';

function Crashed({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <View
      style={{ flex: 1, justifyContent: 'center', padding: PAGE_PADDING, backgroundColor: usePalette().page }}
    >
      <EmptyCard icon="exclamation-triangle" tone="danger" title={t('failure.crash')}>
        <Button label={t('retry')} icon="redo" onPress={onRetry} />
      </EmptyCard>
    </View>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
