import type { PreviewFrameProps } from './PreviewFrame';

// A frame is clear only while its colour scheme is that of its page.
const style = { flex: 1, width: '100%', border: 0, colorScheme: 'light' };

/** The sandbox keeps the page from the app's storage. The key keeps each sheet out of the browser's history. */
export const PreviewFrame = ({ url, title }: PreviewFrameProps) => (
  <iframe key={url} src={url} title={title} sandbox="allow-scripts" style={style} />
);
