import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PageViewProps } from './printing';

// An address outside this list would be opened in the phone's browser instead of being refused.
const EVERY_ORIGIN = ['*'];

export function PageView({ printout }: PageViewProps) {
  return (
    <WebView
      aria-label={printout.name}
      source={{ html: printout.html }}
      javaScriptEnabled={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      dataDetectorTypes={['none']}
      textZoom={100}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: 'transparent' },
});
