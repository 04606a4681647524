import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { chooseQuery, getRecognitionHints } from '../api/voiceSearchThunks';
import { listSpokenQueries } from '../utils/spokenQueries';
import { useListening } from './useListening';

/**
 * Turns speech into the `searchText` of a list of `entityType`. `notice` is
 * null, `{errorCode}` or `{suggestion}`, and lasts until the text changes.
 */
export function useVoiceSearch({ entityType, searchText, onChangeText }) {
  const dispatch = useDispatch();
  const [notice, setNotice] = useState(null);
  const pendingQueriesRef = useRef(null);

  function resetOutcome() {
    pendingQueriesRef.current = null;
    setNotice(null);
  }

  function changeText(text) {
    resetOutcome();
    onChangeText(text);
  }

  function showError(errorCode) {
    setNotice({ errorCode, searchText });
  }

  async function searchTranscripts(transcripts) {
    const queries = listSpokenQueries(transcripts, entityType);
    if (queries.length === 0) {
      showError('no_speech');
      return;
    }
    changeText(queries[0]);
    pendingQueriesRef.current = queries;
    const { query, suggestion } = await dispatch(
      chooseQuery(entityType, queries),
    );
    // The user may have typed, or spoken again, while the server answered.
    if (pendingQueriesRef.current === queries) {
      changeText(query);
      setNotice(suggestion ? { suggestion, searchText: query } : null);
    }
  }

  const listening = useListening({
    getHints: () => dispatch(getRecognitionHints(entityType)),
    onResult: searchTranscripts,
    onError: showError,
  });

  return {
    ...listening,
    notice: notice?.searchText === searchText ? notice : null,
    changeText,
    startListening() {
      resetOutcome();
      return listening.startListening();
    },
  };
}
