import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, EmptyState } from '../../../components';
import { useSession } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, spacing } from '../../../theme';
import { UnsentEntriesNotice } from '../components/UnsentEntriesNotice';
import { useEntries } from '../hooks/useQueue';
import { useSyncNow } from '../hooks/useSyncNow';

/** Replaces the app while the server refuses this version. The queue waits for the update. */
export function UpdateRequiredScreen() {
  const styles = useStyles();
  const { appVersion } = useServices();
  const { user } = useSession();
  const entries = useEntries();
  const { syncNow, isSyncing } = useSyncNow();

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="arrow-up-circle-outline"
          title="Update Tillbook"
          message={`Your company needs a newer version than ${appVersion}. Get it from your app store or your admin. Don't uninstall first, or unsent work is lost.`}
        />
        <View style={styles.footer}>
          {entries.length > 0 ? (
            <UnsentEntriesNotice user={user} entries={entries} />
          ) : null}
          <Button label="Check again" isBusy={isSyncing} onPress={syncNow} />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.gutter },
  footer: { gap: spacing.md },
}));
