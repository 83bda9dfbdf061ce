import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyPlaceholder } from './ui/EmptyPlaceholder';

function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyPlaceholder
        icon="alert-octagon"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.restart'), onPress: onRestart }}
      />
    </View>
  );
}

/** After a rendering error, offers to mount its children again from their stored state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
