import {ChipRow} from 'components/ChipRow';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {PagedVideoGrid} from 'components/PagedVideoGrid';
import {PublicVideoActions} from 'components/PublicVideoActions';
import {Screen} from 'components/Screen';
import {TabHeader} from 'components/TabHeader';
import {VideoCard} from 'components/VideoCard';
import {VIDEO_CATEGORIES} from 'features/video/videoCategories';
import {t} from 'i18n';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {FeaturedCard} from './FeaturedCard';
import {OfflineNotice} from './OfflineNotice';
import {styles} from './styles';
import {useLibraryViewModel} from './useLibraryViewModel';

const categoryOptions = VIDEO_CATEGORIES.map(value => ({
  value,
  label: t(`common.categories.${value}`),
}));

export function LibraryScreen() {
  const viewModel = useLibraryViewModel();
  const {category, featuredVideo, getCardProps} = viewModel;
  const searchButton = (
    <IconButton
      variant="card"
      icon={Search}
      label={t('library.search')}
      onPress={viewModel.openSearch}
    />
  );
  const emptyState = (
    <EmptyState
      isInline
      icon={Library}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage', {
        category: t(`common.categories.${category}`),
      })}
      action={
        category === 'swing'
          ? undefined
          : {
              label: t('library.emptyAction'),
              onPress: () => viewModel.setCategory('swing'),
            }
      }
    />
  );

  return (
    <Screen
      variant="tab"
      header={<TabHeader title={t('library.title')} actions={searchButton} />}>
      <View style={styles.categories}>
        <ChipRow
          label={t('library.categories')}
          options={categoryOptions}
          value={category}
          onChange={viewModel.setCategory}
        />
      </View>
      {!viewModel.isOnline && featuredVideo && <OfflineNotice />}
      <PagedVideoGrid
        key={category}
        query={viewModel.query}
        items={viewModel.otherVideos}
        renderCard={video => <VideoCard {...getCardProps(video)} />}
        header={
          featuredVideo && (
            <FeaturedCard
              {...getCardProps(featuredVideo)}
              coach={featuredVideo.coach}
            />
          )
        }
        emptyState={featuredVideo ? <View /> : emptyState}
      />
      <PublicVideoActions menu={viewModel.menu} />
    </Screen>
  );
}
