import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../../api/errorMessages';
import { fetchPages } from '../../../api/fetchPages';
import { showErrorToast } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { fetchIfChanged } from '../../../store/requestThunks';
import { useShareDocument } from '../../documents/hooks/useShareDocument';
import { buildStatementDocument } from '../utils/statementDocument';

/**
 * Returns a function that shares every entry of `range` as a PDF, whatever the screen has loaded.
 *
 * @param {import('../../../api/schema').components['schemas']['Dealer']} dealer
 */
export function useShareStatement(dealer, range) {
  const dispatch = useDispatch();
  const formatters = useFormatters();
  const shareDocument = useShareDocument();

  async function fetchPage(pageParams) {
    const response = await dispatch(
      fetchIfChanged(`/dealers/${dealer.id}/statement`, {
        params: { ...range, ...pageParams },
      }),
    );
    return response.data;
  }

  return async function shareStatement() {
    try {
      const statement = await fetchPages(fetchPage, { itemCount: Infinity });
      await shareDocument(
        buildStatementDocument({ dealer, range, statement }, formatters),
      );
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  };
}
