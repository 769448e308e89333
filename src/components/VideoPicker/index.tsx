import {useState} from 'react';
import {View} from 'react-native';

import {SegmentedControl} from 'components/SegmentedControl';
import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import {useAppSelector} from 'data/hooks';
import {selectUserId} from 'data/session/sessionSelectors';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';

import {PickerList} from './PickerList';
import {styles} from './styles';

type Source = VideoReference['kind'];

type Props = {
  isVisible: boolean;
  title: string;
  sources?: readonly Source[];
  /** Called after `onClose`, once the sheet is hidden. */
  onPick: (reference: VideoReference) => void;
  onClose: () => void;
};

const ALL_SOURCES = ['own', 'review', 'library'] as const;

export function VideoPicker({
  isVisible,
  title,
  sources = ALL_SOURCES,
  onPick,
  onClose,
}: Props) {
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  const [source, setSource] = useState(sources[0]);
  const options = sources
    .filter(value => isSignedIn || value !== 'review')
    .map(value => ({value, label: t(`media.picker.${value}`)}));

  return (
    <Sheet
      variant="list"
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={runPendingAction}>
      {options.length > 1 && (
        <View style={styles.sources}>
          <SegmentedControl
            label={t('media.picker.source')}
            options={options}
            value={source}
            onChange={setSource}
          />
        </View>
      )}
      <PickerList
        key={source}
        source={source}
        onPick={reference => deferAction(() => onPick(reference))}
      />
    </Sheet>
  );
}
