import {
  Banner,
  EmptyState,
  Screen,
  ScreenScroll,
  SkeletonList,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { SyncBanner } from '../../sync/components/SyncBanner';
import { FileCard } from '../components/FileCard';
import { ImportFooter } from '../components/ImportFooter';
import { ImportGuide } from '../components/ImportGuide';
import { ImportPreview } from '../components/ImportPreview';
import { useImport } from '../hooks/useImport';
import { IMPORT_TYPES } from '../utils/importTypes';

/** Reads the route param `resource`: 'dealers' or 'products'. */
export function ImportScreen({ route }) {
  const { resource } = route.params;
  const fileImport = useImport(resource);
  const { step, file, result, failure, isSending, chooseFile } = fileImport;

  return (
    <Screen
      title={`Import ${resource}`}
      subtitle={step === 'previewing' ? 'Preview · not saved yet' : undefined}
      banner={<SyncBanner />}
      footer={<ImportFooter resource={resource} fileImport={fileImport} />}
    >
      {step === 'previewing' ? (
        <ImportPreview
          resource={resource}
          file={file}
          result={result}
          onChangeFile={isSending ? undefined : chooseFile}
        />
      ) : (
        <ScreenScroll>
          {step === 'choosing' && <ImportGuide resource={resource} />}
          {step === 'checking' && (
            <>
              <FileCard file={file} status="Checking every row…" />
              <SkeletonList count={3} />
            </>
          )}
          {step === 'failed' && (
            <>
              <FileCard file={file} onChange={chooseFile} />
              <Banner
                tone="error"
                title="Nothing was imported"
                message={failure.message}
              />
            </>
          )}
          {step === 'imported' && (
            <ImportSuccess resource={resource} result={result} />
          )}
        </ScreenScroll>
      )}
    </Screen>
  );
}

function ImportSuccess({ resource, result }) {
  const { formatCount } = useFormatters();
  const { noun } = IMPORT_TYPES[resource];
  const outcomes = [
    [result.createdCount, 'added'],
    [result.updatedCount, 'updated'],
    [result.unchangedCount, 'already up to date'],
  ];
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="success"
      title="Import complete"
      message={outcomes
        .filter(([count]) => count > 0)
        .map(([count, outcome]) => `${formatCount(count, noun)} ${outcome}`)
        .join('\n')}
    />
  );
}
