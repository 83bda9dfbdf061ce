import Share from 'react-native-share';

// The recipient gets the file name from `uri`. On Android, the `filename` option would corrupt the path.
export async function shareFile({ uri, mediaType }) {
  await Share.open({ url: uri, type: mediaType, failOnCancel: false });
}

export async function shareText(text) {
  await Share.open({ message: text, failOnCancel: false });
}
