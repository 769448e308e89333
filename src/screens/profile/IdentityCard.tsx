import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import type {User} from 'data/session/sessionSlice';
import {formatLearnerCode} from 'features/account/accountFields';
import {t} from 'i18n';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import {useStackNavigation} from 'navigation/hooks';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {user: User; onShareLearnerCode: (code: string) => void};

export function IdentityCard({user, onShareLearnerCode}: Props) {
  const navigation = useStackNavigation();
  const learnerCode = user.learnerCode && formatLearnerCode(user.learnerCode);
  return (
    <Card variant="highlighted">
      <View style={styles.row}>
        <Avatar
          size="medium"
          nickname={user.nickname}
          imageUrl={user.avatarUrl}
        />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {user.nickname}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t(`coaching.profile.roles.${user.role ?? 'learner'}`)} ·{' '}
            {user.email}
          </Text>
        </View>
        <IconButton
          variant="card"
          icon={Pencil}
          label={t('coaching.profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      {learnerCode ? (
        <View style={[styles.row, styles.learnerCode]}>
          <View style={styles.texts}>
            <Text variant="label" tone="muted">
              {t('coaching.profile.learnerId')}
            </Text>
            <Text selectable variant="title">
              {learnerCode}
            </Text>
            <Text variant="caption" tone="muted">
              {t('coaching.profile.learnerIdDetail')}
            </Text>
          </View>
          <IconButton
            variant="card"
            icon={Share}
            label={t('coaching.profile.shareLearnerId')}
            onPress={() => onShareLearnerCode(learnerCode)}
          />
        </View>
      ) : null}
    </Card>
  );
}
