import {useStackNavigation} from 'navigation/hooks';
import {Avatar} from 'components/Avatar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/hooks';
import {selectUser} from 'data/session/sessionSelectors';
import {useCoachingRequestCount} from 'hooks/useCoachingRequestCount';
import {t} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {title: string; actions?: ReactNode};

export function TabHeader({title, actions}: Props) {
  const navigation = useStackNavigation();
  const user = useAppSelector(selectUser);
  const requestCount = useCoachingRequestCount();
  const profileLabel = t('common.profile');
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </Text>
      {actions}
      <Touchable
        aria-label={
          requestCount > 0
            ? t('common.tabs.withBadge', {
                label: profileLabel,
                count: requestCount,
              })
            : profileLabel
        }
        hitSlop={4}
        onPress={() => navigation.navigate('Profile')}>
        <Avatar nickname={user?.nickname} imageUrl={user?.avatarUrl} />
        {requestCount > 0 && <View style={styles.requestDot} />}
      </Touchable>
    </View>
  );
}
