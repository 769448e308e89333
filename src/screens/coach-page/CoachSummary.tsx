import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import type {Coach} from 'data/api/coachesApi';
import {t} from 'i18n';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {View} from 'react-native';
import {styles} from './styles';
import type {CoachPageViewModel} from './useCoachPageViewModel';

export function CoachSummary({
  coach,
  viewModel,
}: {
  coach: Coach;
  viewModel: CoachPageViewModel;
}) {
  const {linkState, canContact} = viewModel;
  return (
    <View style={styles.summary}>
      <Card variant="highlighted">
        <View style={styles.identity}>
          <Avatar
            size="large"
            nickname={coach.nickname}
            imageUrl={coach.avatarUrl}
          />
          <View style={styles.names}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {coach.nickname}
            </Text>
            {linkState === 'active' && (
              <StatusBadge
                icon={Check}
                tone="success"
                label={t('coaching.coachPage.linked')}
              />
            )}
            {linkState === 'requested' && (
              <StatusBadge
                icon={Clock}
                tone="warning"
                label={t('coaching.coachPage.requested')}
              />
            )}
          </View>
        </View>
        <View style={styles.statistics}>
          {(['yearsCoaching', 'yearsPlaying'] as const).map(field => (
            <View key={field} style={styles.statistic}>
              <Text variant="title">{coach[field]}</Text>
              <Text variant="label" tone="muted">
                {t(`coaching.coachPage.${field}`)}
              </Text>
            </View>
          ))}
        </View>
        {coach.bio ? <Text style={styles.bio}>{coach.bio}</Text> : null}
      </Card>
      {viewModel.isOwnPage && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('coaching.coachPage.editProfile')}
          onPress={viewModel.editProfile}
        />
      )}
      {canContact && (coach.isPublicProfile || linkState === 'active') && (
        <Button
          icon={Send}
          label={t('coaching.coachPage.sendSwing')}
          onPress={viewModel.sendSwing}
        />
      )}
      {canContact && !linkState && (
        <Button
          variant="secondary"
          icon={UserPlus}
          label={t('coaching.coachPage.request')}
          isLoading={viewModel.isRequesting}
          onPress={viewModel.requestCoaching}
        />
      )}
      <Text role="heading" variant="subheading" style={styles.videosTitle}>
        {t('coaching.coachPage.videos')}
      </Text>
    </View>
  );
}
