import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {VideoPicker} from 'components/VideoPicker';
import type {VideoReference} from 'features/video/videoReference';
import {t} from 'i18n';
import Columns2 from 'lucide-react-native/icons/columns-2';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';
import {CompareLoader} from './CompareLoader';
import type {PaneName} from './types';

export function CompareScreen() {
  const navigation = useStackNavigation();
  const {first, second, offsetMs} = useRouteParams<'Compare'>();
  const [pickedPane, setPickedPane] = useState<PaneName>('second');
  const [isPickerOpen, setIsPickerOpen] = useState(second === undefined);

  function openPicker(paneName: PaneName) {
    setPickedPane(paneName);
    setIsPickerOpen(true);
  }

  function replaceVideo(reference: VideoReference) {
    navigation.setParams({[pickedPane]: reference, offsetMs: undefined});
  }

  return (
    <>
      {second ? (
        <CompareLoader
          first={first}
          second={second}
          offsetMs={offsetMs}
          onReplace={openPicker}
        />
      ) : (
        <Screen header={<ScreenHeader title={t('analyser.compare.title')} />}>
          <EmptyState
            icon={Columns2}
            title={t('analyser.compare.chooseTitle')}
            message={t('analyser.compare.chooseMessage')}
            action={{
              label: t('analyser.compare.choose'),
              onPress: () => openPicker('second'),
            }}
          />
        </Screen>
      )}
      <VideoPicker
        isVisible={isPickerOpen}
        title={t('analyser.compare.pickerTitle')}
        onPick={replaceVideo}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
