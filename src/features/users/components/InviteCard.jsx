import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { getErrorMessage } from '../../../api/errorMessages';
import {
  AppText,
  Button,
  Card,
  CardRow,
  showErrorToast,
  useConfirm,
} from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useCompany } from '../../../hooks/useCompany';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radii, spacing } from '../../../theme';

function buildInviteText({ user, companyName, inviteCode }) {
  return [
    `${companyName} has invited you to Tillbook.`,
    'Open the app, tap "I have an invite code" and enter:',
    `Email: ${user.email}`,
    `Code: ${inviteCode}`,
    'The code works once, within 7 days.',
  ].join('\n');
}

/** Returns what the route param `invite` keeps of a response that issued a code. */
export function pickInvite({ inviteCode, email, role }) {
  return { inviteCode, email, role };
}

/**
 * The server returns a code only when it issues one, so the route param `invite` holds it.
 *
 * @param {{user: import('../../../api/schema').components['schemas']['User']}} props
 */
export function InviteCard({ user }) {
  const styles = useStyles();
  const { invite } = useRoute().params;
  // A change of email or role can revoke the code.
  const isCodeCurrent =
    invite?.email === user.email && invite.role === user.role;
  return (
    <Card style={styles.card}>
      {isCodeCurrent ? (
        <IssuedCode user={user} inviteCode={invite.inviteCode} />
      ) : (
        <IssueCodePrompt user={user} />
      )}
    </Card>
  );
}

function IssuedCode({ user, inviteCode }) {
  const styles = useStyles();
  const { sharing } = useServices();
  const { name: companyName } = useCompany();

  function shareCode() {
    return sharing
      .shareText(buildInviteText({ user, companyName, inviteCode }))
      .catch(() => showErrorToast("Couldn't open sharing"));
  }

  return (
    <>
      <CardRow
        icon="key-outline"
        title="Invite code"
        subtitle="Works once, within 7 days. It's also on its way by email, and won't be shown here again."
      />
      <View style={styles.codeBox}>
        <AppText selectable variant="amount" align="center" style={styles.code}>
          {inviteCode}
        </AppText>
      </View>
      <Button label="Share code" icon="share-outline" onPress={shareCode} />
    </>
  );
}

function IssueCodePrompt({ user }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutate } = useApiMutation();

  async function issueCode() {
    const isConfirmed = await confirm({
      title: 'Issue a new code?',
      message: `${user.name} can use it to choose a password. Any earlier code stops working.`,
      confirmLabel: 'Issue code',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const invitedUser = await mutate({
        method: 'post',
        url: `/users/${user.id}/invite`,
      });
      navigation.setParams({ invite: pickInvite(invitedUser) });
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <>
      {user.hasPassword ? (
        <CardRow
          icon="key-outline"
          title="Locked out?"
          subtitle="A new code lets them choose another password."
        />
      ) : (
        <CardRow
          icon="mail-outline"
          tone="warning"
          title="Invited, not joined yet"
          subtitle="Issue a new code if theirs is lost or has expired."
        />
      )}
      <Button label="Issue a new code" variant="tonal" onPress={issueCode} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  codeBox: {
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  code: { letterSpacing: 2 },
}));
