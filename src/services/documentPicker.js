import { getDocumentAsync } from 'expo-document-picker';

async function pickDocument({ mimeTypes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) {
    return null;
  }
  const { uri, name, mimeType, size } = assets[0];
  // Android refuses to send a multipart file that has no type.
  return { uri, name, type: mimeType || 'application/octet-stream', size };
}

export const documentPicker = { pickDocument };
