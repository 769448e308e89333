import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {useAppDispatch} from 'data/hooks';
import {removeAvatar, setAvatar} from 'data/session/profileThunks';
import type {User} from 'data/session/sessionSlice';
import {useRequestFeedback} from 'hooks/useRequestFeedback';
import {t} from 'i18n';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import {View} from 'react-native';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';

const AVATAR_SIDE_PX = 512;

export function AvatarEditor({user}: {user: User}) {
  const dispatch = useAppDispatch();
  const {fileStore, photoLibrary} = useServices();
  const {isPending, trackRequest} = useRequestFeedback();

  const changeAvatar = async () => {
    const image = await photoLibrary.pickImage(AVATAR_SIDE_PX);
    if (image) {
      await dispatch(setAvatar(image.path)).finally(() =>
        fileStore.remove(image.path),
      );
    }
  };

  return (
    <View style={styles.avatarEditor}>
      <Avatar size="large" nickname={user.nickname} imageUrl={user.avatarUrl} />
      <View style={styles.avatarActions}>
        <Button
          variant="secondary"
          size="compact"
          icon={ImagePlus}
          label={t(
            user.avatarUrl
              ? 'coaching.editProfile.changePhoto'
              : 'coaching.editProfile.addPhoto',
          )}
          isLoading={isPending}
          onPress={() => trackRequest(changeAvatar())}
        />
        {user.avatarUrl ? (
          <Button
            variant="text"
            size="compact"
            label={t('coaching.editProfile.removePhoto')}
            isDisabled={isPending}
            onPress={() => trackRequest(dispatch(removeAvatar()))}
          />
        ) : null}
      </View>
    </View>
  );
}
