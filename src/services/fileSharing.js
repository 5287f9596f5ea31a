import Share from 'react-native-share';

export const fileSharing = {
  // failOnCancel defaults to true, which rejects when the user closes the share sheet.
  shareFile: (url, mimeType) =>
    Share.open({ url, type: mimeType, failOnCancel: false }),
};
