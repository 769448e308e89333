import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import {useReviewCounts} from 'hooks/useReviewCounts';
import {t} from 'i18n';
import Film from 'lucide-react-native/icons/film';
import Gauge from 'lucide-react-native/icons/gauge';
import Library from 'lucide-react-native/icons/library';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Video from 'lucide-react-native/icons/video';
import type {TabParamList} from 'navigation/paramLists';
import {View} from 'react-native';
import {radius, spacing} from 'theme';
import {styles} from './styles';
import {TabButton} from './TabButton';

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {badgeCount} = useReviewCounts();
  const getTabProps = (name: keyof TabParamList) => ({
    isSelected: state.routes[state.index].name === name,
    onPress: () => navigation.navigate(name),
  });
  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.xs)},
      ]}>
      <View role="tablist" style={styles.tabs}>
        <TabButton
          icon={Library}
          label={t('common.tabs.library')}
          {...getTabProps('Library')}
        />
        <TabButton
          icon={Film}
          label={t('common.tabs.myVideos')}
          {...getTabProps('MyVideos')}
        />
        <View style={styles.tab}>
          <Touchable
            role="tab"
            aria-label={t('common.tabs.capture')}
            onPress={() => navigation.navigate('Capture')}
            style={styles.captureButton}>
            <Gradient variant="brand" borderRadius={radius.pill} />
            <Icon icon={Video} size={26} />
          </Touchable>
        </View>
        <TabButton
          icon={MessageSquareText}
          label={t('common.tabs.reviews')}
          badgeCount={badgeCount}
          {...getTabProps('Reviews')}
        />
        <TabButton
          icon={Gauge}
          label={t('common.tabs.shots')}
          {...getTabProps('Shots')}
        />
      </View>
    </View>
  );
}
