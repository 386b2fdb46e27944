import type { PageViewProps } from '@/devices/printing';

const FILL = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function BrowserPageView({ printout }: PageViewProps) {
  return <iframe title={printout.name} srcDoc={printout.html} sandbox="" style={FILL} />;
}
