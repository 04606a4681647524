import { View } from 'react-native';

import {
  AppText,
  Card,
  getStatusLabel,
  Icon,
  SectionHeader,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { getStatusSteps } from '../utils/statusSteps';

const MARKER_SIZE = 18;

/**
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function StatusHistory({ entityType, record }) {
  const steps = getStatusSteps(entityType, record);

  return (
    <>
      <SectionHeader title="Status history" />
      <Card>
        {steps.map((step, index) => (
          <StatusStep key={index} step={step} nextStep={steps[index + 1]} />
        ))}
      </Card>
    </>
  );
}

function StatusStep({ step, nextStep }) {
  const styles = useStyles();
  const { formatDayTime } = useFormatters();
  const { event } = step;
  const label = getStatusLabel(step.status);
  const caption = event && `${event.byUserName} · ${formatDayTime(event.at)}`;

  return (
    <View
      accessible
      accessibilityLabel={[label, caption ?? 'not yet', event?.note]
        .filter(Boolean)
        .join(', ')}
      style={styles.step}
    >
      <View style={styles.track}>
        <StepMarker step={step} />
        {nextStep && (
          <View style={[styles.line, nextStep.event && styles.completedLine]} />
        )}
      </View>
      <View style={[styles.text, nextStep && styles.textAboveStep]}>
        <View style={styles.heading}>
          <AppText
            variant="bodyStrong"
            color={event ? 'textPrimary' : 'textSecondary'}
          >
            {label}
          </AppText>
          {event && (
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.caption}
            >
              {caption}
            </AppText>
          )}
        </View>
        {Boolean(event?.note) && (
          <AppText color="textSecondary">{event.note}</AppText>
        )}
      </View>
    </View>
  );
}

function StepMarker({ step }) {
  const styles = useStyles();

  if (step.status === 'rejected') {
    return (
      <View style={[styles.marker, styles.rejected]}>
        <Icon name="close" size={12} color="onDecision" />
      </View>
    );
  }
  return (
    <View style={[styles.marker, styles[step.state]]}>
      {step.state === 'completed' && (
        <Icon name="checkmark" size={12} color="onBrand" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center', top: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  completed: { backgroundColor: colors.brand },
  current: { borderWidth: 5, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.controlOutline },
  rejected: { backgroundColor: colors.reject },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  completedLine: { backgroundColor: colors.brand },
  text: { flex: 1 },
  textAboveStep: { paddingBottom: spacing.cardPadding },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  caption: { flexShrink: 1 },
}));
