import {EmptyState} from 'components/EmptyState';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import LogIn from 'lucide-react-native/icons/log-in';
import {useStackNavigation} from 'navigation/hooks';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  isInline?: boolean;
};

/** The signed-out state of a screen. Signing in returns to that screen. */
export function SignInPrompt(props: Props) {
  const navigation = useStackNavigation();
  const action = {
    label: t('common.signIn'),
    icon: LogIn,
    onPress: () => navigation.navigate('SignIn'),
  };
  return <EmptyState action={action} {...props} />;
}
