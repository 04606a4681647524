export function createFakePrinting(fileStorage) {
  const documents = [];

  return {
    async createPdf({ html, name }) {
      documents.push({ html, name });
      return fileStorage.createFile({
        name,
        type: 'application/pdf',
        content: html,
      });
    },
    documents,
  };
}
