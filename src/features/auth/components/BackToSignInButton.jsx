import { useNavigation } from '@react-navigation/native';
import { TextButton } from '../../../components';

export function BackToSignInButton() {
  const navigation = useNavigation();
  return (
    <TextButton
      label="Back to sign in"
      icon="arrow-back"
      onPress={() => navigation.popTo('SignIn')}
    />
  );
}
