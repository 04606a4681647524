import { useWindowDimensions, View } from 'react-native';

import {
  AppText,
  Card,
  getStatusLabel,
  Icon,
  SectionHeader,
  SplitRow,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
} from '../../../theme';
import { getStatusSteps } from '../utils/statusSteps';

const MARKER_SIZE = 18;
// The gutters, card padding and marker column beside a step's text.
const NON_TEXT_WIDTH = 92;
const AVERAGE_CHARACTER_WIDTH = 7;

/** A step names an event, and the event that makes a collection pending is its submission. */
function getStepLabel(status) {
  return getStatusLabel(status === 'pending' ? 'submitted' : status);
}

/**
 * @param {object} props
 * @param {import('../utils/recordTypes').WorkflowRecord} props.record
 */
export function StatusHistory({ entityType, record }) {
  const { formatDayTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const steps = getStatusSteps(entityType, record).map(step => ({
    ...step,
    label: getStepLabel(step.status),
    caption:
      step.event &&
      `${step.event.byUserName} · ${formatDayTime(step.event.at)}`,
  }));
  const maxLineLength =
    (width - NON_TEXT_WIDTH) / (AVERAGE_CHARACTER_WIDTH * fontScale);
  // One caption that doesn't fit beside its label moves all of them below, so that rows match.
  const isInline = steps.every(
    ({ label, caption = '' }) => label.length + caption.length <= maxLineLength,
  );

  return (
    <>
      <SectionHeader title="Status history" />
      <Card>
        {steps.map((step, index) => (
          <StatusStep
            key={index}
            step={step}
            nextStep={steps[index + 1]}
            isInline={isInline}
          />
        ))}
      </Card>
    </>
  );
}

function StatusStep({ step, nextStep, isInline }) {
  const styles = useStyles();
  const { event, label, caption } = step;
  const { fontScale } = useWindowDimensions();
  const labelHeight =
    typography.bodyStrong.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const Heading = isInline ? SplitRow : View;

  return (
    <View
      accessible
      accessibilityLabel={[label, caption ?? 'not yet', event?.note]
        .filter(Boolean)
        .join(', ')}
      style={styles.step}
    >
      <View style={[styles.track, { top: (labelHeight - MARKER_SIZE) / 2 }]}>
        <StepMarker step={step} />
        {nextStep && (
          <View style={[styles.line, nextStep.event && styles.completedLine]} />
        )}
      </View>
      <View style={[styles.text, nextStep && styles.textAboveStep]}>
        <Heading>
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
        </Heading>
        {Boolean(event?.note) && (
          <AppText variant="label" style={styles.note}>
            {event.note}
          </AppText>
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
  track: { alignItems: 'center' },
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
  caption: { flexShrink: 1 },
  note: { marginTop: 2, fontFamily: fonts.regular },
}));
