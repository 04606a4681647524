import {
  ErrorState,
  NotFoundState,
  Screen,
  ScreenScroll,
  SkeletonDetail,
} from '../../../components';
import { useRecordType } from '../hooks/useRecordType';

/** The screen shown while `query`, a result of `useRecord`, has no record. */
export function RecordPlaceholder({ entityType, query, backIcon }) {
  const { label, icon } = useRecordType(entityType);

  function renderBody() {
    if (query.isNotFound) {
      return <NotFoundState icon={icon} label={label} />;
    }
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refresh} />;
    }
    return <SkeletonDetail />;
  }

  return (
    <Screen title={label} backIcon={backIcon}>
      <ScreenScroll>{renderBody()}</ScreenScroll>
    </Screen>
  );
}
