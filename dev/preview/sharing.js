import { createFile } from './fileStorage';

/** A page cannot make a PDF, so the preview keeps the document as HTML. */
export const printing = {
  async createPdf({ html, name }) {
    const blob = new Blob([html], { type: 'text/html' });
    return createFile(blob, name.replace(/\.pdf$/, '.html'));
  },
};

/** A download stands in for the share sheet, and the clipboard for a message. */
export const sharing = {
  async shareFile({ uri, name }) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = name;
    link.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
};
