import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SearchBar } from '../../../components';
import { spacing } from '../../../theme';
import { useVoiceSearch } from '../hooks/useVoiceSearch';
import { ListeningSheet } from './ListeningSheet';
import { VoiceNotice } from './VoiceNotice';

/**
 * A `SearchBar` with a microphone, for orders or collections. It listens at once
 * when the route has the param `shouldListen`.
 */
export function VoiceSearchBar({ entityType, value, onChangeText, ...props }) {
  const shouldListen = useRoute().params?.shouldListen;
  const voiceSearch = useVoiceSearch({
    entityType,
    searchText: value,
    onChangeText,
  });
  const { notice } = voiceSearch;

  const listenOnOpen = useEffectEvent(() => voiceSearch.startListening());
  useEffect(() => {
    if (shouldListen) {
      listenOnOpen();
    }
  }, [shouldListen]);

  return (
    <View style={styles.container}>
      <SearchBar
        {...props}
        value={value}
        onChangeText={voiceSearch.changeText}
        trailing={
          <IconButton
            icon="mic"
            variant="plain"
            color="brand"
            accessibilityLabel="Search by voice"
            onPress={voiceSearch.startListening}
          />
        }
      />
      {notice && (
        <VoiceNotice
          errorCode={notice.errorCode}
          suggestion={notice.suggestion}
          onRetry={voiceSearch.startListening}
          onSearch={voiceSearch.changeText}
        />
      )}
      <ListeningSheet
        entityType={entityType}
        isOpen={voiceSearch.isListening}
        transcript={voiceSearch.partialTranscript}
        level={voiceSearch.level}
        onCancel={voiceSearch.stopListening}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
