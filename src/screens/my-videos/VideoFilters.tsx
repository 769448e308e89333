import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {View} from 'react-native';

import {ActionSheet} from 'components/ActionSheet';
import {Chip} from 'components/Chip';
import {ChipRow, type Option} from 'components/ChipRow';
import {Text} from 'components/Text';
import {VIDEO_CATEGORIES} from 'features/video/videoCategories';
import {t} from 'i18n';

import {styles} from './styles';
import {SOURCE_FILTERS, type VideoFilter} from './videoFilter';

type Props = {
  filter: VideoFilter;
  matchCount: number;
  onChange: (filter: VideoFilter) => void;
};

export function VideoFilters({filter, matchCount, onChange}: Props) {
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const categoryOptions: Option<VideoFilter['category']>[] = [
    {value: 'all', label: t('media.myVideos.allCategories')},
    ...VIDEO_CATEGORIES.map(value => ({
      value,
      label: t(`common.categories.${value}`),
    })),
  ];

  return (
    <View>
      <ChipRow
        label={t('media.myVideos.categoryFilter')}
        options={categoryOptions}
        value={filter.category}
        onChange={category => onChange({...filter, category})}
      />
      <View style={styles.summary}>
        <Text variant="label" tone="muted">
          {t('media.myVideos.count', {count: matchCount})}
        </Text>
        <Chip
          variant="tinted"
          label={t(`media.myVideos.sources.${filter.source}`)}
          trailingIcon={ChevronDown}
          isSelected={filter.source !== 'all'}
          onPress={() => setIsChoosingSource(true)}
        />
      </View>
      <ActionSheet
        isVisible={isChoosingSource}
        title={t('media.myVideos.sourceFilter')}
        actions={SOURCE_FILTERS.map(source => ({
          label: t(`media.myVideos.sources.${source}`),
          isSelected: source === filter.source,
          onPress: () => onChange({...filter, source}),
        }))}
        onClose={() => setIsChoosingSource(false)}
      />
    </View>
  );
}
