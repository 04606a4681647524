import { useNavigation } from '@react-navigation/native';
import { Banner, useAnnouncement } from '../../../components';
import { useServices } from '../../../services/ServicesContext';

const ERROR_MESSAGES = {
  no_speech: "Didn't catch that",
  permission_denied:
    'Voice search needs the microphone and speech recognition.',
  network_required:
    'Voice search needs a connection on this phone. You can still type.',
  unavailable:
    "Voice search isn't available on this phone. You can still type.",
  language_unavailable:
    "This phone can't recognise your voice search language.",
  failed: 'Voice search stopped unexpectedly.',
};

/** Says why voice search found nothing, and offers the next step. */
export function VoiceNotice({ errorCode, suggestion, onRetry, onSearch }) {
  const navigation = useNavigation();
  const { openSettings } = useServices();
  const message = suggestion
    ? `Did you mean ${suggestion}?`
    : ERROR_MESSAGES[errorCode];
  useAnnouncement(message);

  if (suggestion) {
    return (
      <Banner
        tone="brand"
        icon="help-circle-outline"
        message={message}
        actionLabel="Yes, search"
        onAction={() => onSearch(suggestion)}
      />
    );
  }

  const retryAction = { actionLabel: 'Try again', onAction: onRetry };
  const actions = {
    no_speech: retryAction,
    failed: retryAction,
    permission_denied: { actionLabel: 'Settings', onAction: openSettings },
    language_unavailable: {
      actionLabel: 'Change',
      onAction: () => navigation.navigate('Profile'),
    },
  };
  return (
    <Banner icon="mic-off-outline" message={message} {...actions[errorCode]} />
  );
}
