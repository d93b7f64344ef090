import wiltedFlower from '@iconify-icons/fluent-emoji-flat/wilted-flower';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/common';
import { t } from '@/i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-white px-5">
        <EmptyState
          picture={wiltedFlower}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasFailed: false }) }}
        />
      </View>
    );
  }
}
