import { useNavigation } from '@react-navigation/native';

import { Banner, Button } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { IMPORT_TYPES } from '../utils/importTypes';

/** The next action for the `useImport` result `fileImport`, below the reason why the last one failed. */
export function ImportFooter({ resource, fileImport }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { step, result, failure, chooseFile } = fileImport;

  function getAction() {
    if (step === 'choosing') {
      return { label: 'Choose file', icon: 'attach', onPress: chooseFile };
    }
    if (step === 'checking') {
      return { label: 'Checking…', isBusy: true };
    }
    if (step === 'failed' && failure.canRetry) {
      return { label: 'Try again', onPress: fileImport.checkAgain };
    }
    if (step === 'failed' || result.errors.length > 0) {
      return { label: 'Choose another file', onPress: chooseFile };
    }
    const changeCount = result.createdCount + result.updatedCount;
    if (step === 'imported' || changeCount === 0) {
      return { label: 'Done', onPress: navigation.goBack };
    }
    return {
      label: `Import ${formatCount(changeCount, IMPORT_TYPES[resource].noun)}`,
      onPress: fileImport.confirmImport,
    };
  }

  return (
    <>
      {failure && step !== 'failed' && (
        <Banner tone="error" message={failure.message} />
      )}
      <Button {...getAction()} />
    </>
  );
}
