export function PdfViewer({ uri }) {
  return <iframe className="device-view" title="PDF" src={`${uri}#toolbar=0&view=FitH`} />;
}
