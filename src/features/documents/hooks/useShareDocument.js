import { showErrorToast } from '../../../components';
import { useCompany } from '../../../hooks/useCompany';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { renderDocument } from '../utils/renderDocument';

const MAX_FILE_NAME_LENGTH = 60;

function getFileName(name) {
  const safeName = name.replace(/[\\/:*?"<>|#%\s]+/g, ' ').trim();
  // 60 code points stay under the 255-byte limit of a file name.
  return `${[...safeName].slice(0, MAX_FILE_NAME_LENGTH).join('')}.pdf`;
}

/** Returns a function that makes a PDF on the phone and opens the share sheet. */
export function useShareDocument() {
  const { printing, sharing } = useServices();
  const company = useCompany();
  const { formatDateTime } = useFormatters();

  /** @param {import('../utils/renderDocument').DocumentContent & {name: string}} content */
  return async function shareDocument({ name, ...content }) {
    const html = renderDocument({
      ...content,
      companyName: company.name,
      footer: `Made with Tillbook on ${formatDateTime(Date.now())}`,
    });
    try {
      const file = await printing.createPdf({ html, name: getFileName(name) });
      await sharing.shareFile(file, { title: name });
    } catch {
      showErrorToast("Couldn't share the PDF. Please try again.");
    }
  };
}
