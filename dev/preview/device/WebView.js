export function WebView({ url }) {
  // A credentialless frame starts with an empty cookie jar.
  return <iframe className="device-view" title="Web view" src={url} credentialless="true" />;
}
