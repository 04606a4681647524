import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { getCacheFile } from './cacheFile';

const MARGIN_IN_POINTS = 36;

// iOS takes the margins from here, and Android from the page's `@page` rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: {
    top: MARGIN_IN_POINTS,
    right: MARGIN_IN_POINTS,
    bottom: MARGIN_IN_POINTS,
    left: MARGIN_IN_POINTS,
  },
};

async function createPdf({ html, name }) {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  // The recipient sees the file's name, and expo-print generates a random one.
  const file = getCacheFile(name);
  await new File(uri).move(file, { overwrite: true });
  return { uri: file.uri, name, type: 'application/pdf', size: file.size };
}

export const printing = { createPdf };
